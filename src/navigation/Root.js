import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Covered } from '../components/common/Covered';
import { Dialog } from '../components/common/Dialog';
import { CrashGuard, FatalError } from '../components/common/FatalError';
import { Sheet } from '../components/common/Sheet';
import { AppContext, useApp, useAppState } from '../context/appContext';
import { LookProvider, useColors } from '../context/look';
import { Tabs } from './Tabs';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // As on a phone, only text that says so can be selected. In a browser a double tap would otherwise select some.
  shell: { flex: 1, userSelect: 'none' },
});

function Shell({ relaunch }) {
  const { parentSession } = useApp();
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  const { isReady, fatalError, switches, sheet, dialog, isOnlyVideo } = useAppState(
    ({ appStatus, storage, profiles, overlay, player }) => ({
      isReady: appStatus.get().isReady,
      fatalError: storage.store.getState().isTakenOver ? 'takenOver' : appStatus.get().fatalError,
      switches: profiles.store.getState().switches,
      sheet: overlay.store.getState().sheet,
      dialog: overlay.store.getState().dialog,
      isOnlyVideo: player.isOnlyVideo(),
    }),
  );
  if (fatalError) return <FatalError reason={fatalError} onRetry={relaunch} />;

  function noteTouch() {
    parentSession.touch();
    return false;
  }

  return (
    <View
      style={[styles.shell, { backgroundColor: isOnlyVideo ? colors.video : colors.background }]}
      onStartShouldSetResponderCapture={noteTouch}
    >
      <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} hidden={isOnlyVideo} />
      <Covered
        role="main"
        isCovered={Boolean(sheet || dialog)}
        style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
      >
        {/* A new key throws away every screen of the profile before. */}
        {isReady && <Tabs key={switches} relaunch={relaunch} />}
      </Covered>
      {sheet && <Sheet key={sheet.title} {...sheet} />}
      {dialog && <Dialog key={dialog.title} {...dialog} />}
    </View>
  );
}

export const Root = ({ app, relaunch }) => (
  <AppContext value={app}>
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LookProvider>
          <CrashGuard onError={app.log.record} onRetry={relaunch}>
            <Shell relaunch={relaunch} />
          </CrashGuard>
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </AppContext>
);
