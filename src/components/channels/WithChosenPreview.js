import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppState } from '../../context/appContext';
import { useBack } from '../../context/useBack';
import { Covered } from '../common/Covered';
import { EmptyState } from '../common/EmptyState';
import { Fault } from '../common/Field';
import { Screen } from '../common/Screen';
import { ChannelPreview } from './ChannelPreview';

const styles = StyleSheet.create({ fill: { flex: 1 } });

// Lays the preview of a chosen channel over `children`, which keep their ticks and their place meanwhile.
// The other props are the preview's.
export function WithChosenPreview({ children, ...props }) {
  const { t } = useTranslation();
  const { lookup } = useApp();
  const { isChosen, isBusy, preview, problem } = useAppState(() => lookup.store.getState());
  useBack(useIsFocused() && isChosen, lookup.closeChosen);
  useEffect(() => lookup.reset, [lookup]);
  return (
    <View style={styles.fill}>
      <Covered isCovered={isChosen} style={styles.fill}>
        {children}
      </Covered>
      {isChosen && (
        <View style={StyleSheet.absoluteFill}>
          <Screen title={t('add.preview')} onBack={lookup.closeChosen}>
            {isBusy && <EmptyState title={t('add.looking')} />}
            <Fault text={problem && t(`problem.${problem}`)} />
            {preview && <ChannelPreview key={preview.id} preview={preview} {...props} />}
          </Screen>
        </View>
      )}
    </View>
  );
}
