import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { Covered } from '../components/common/Covered';
import { useAppValue } from '../context/appContext';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddChannelScreen } from '../screens/AddChannelScreen';
import { BlockScreen } from '../screens/BlockScreen';
import { ButtonsScreen } from '../screens/ButtonsScreen';
import { ChannelsScreen } from '../screens/ChannelsScreen';
import { ChildSetupScreen } from '../screens/ChildSetupScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { FolderScreen } from '../screens/FolderScreen';
import { LogScreen } from '../screens/LogScreen';
import { MoreTimeScreen } from '../screens/MoreTimeScreen';
import { MutedWordsScreen } from '../screens/MutedWordsScreen';
import { PageScreen } from '../screens/PageScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PinScreen } from '../screens/PinScreen';
import { ProfileFormScreen } from '../screens/ProfileFormScreen';
import { ProfileListScreen } from '../screens/ProfileListScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SwitcherScreen } from '../screens/SwitcherScreen';
import { TimeLimitScreen } from '../screens/TimeLimitScreen';
import { TvScreen } from '../screens/TvScreen';
import { Guard, GuardUnlessAdult } from './Guard';

const Stack = createStackNavigator();

// In a browser, a list whose screen is detached or unbounded renders every one of its rows.
const OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

// Functions, so that a screen's code runs only when it is first shown.
const ADULT_SCREENS = {
  AddChannel: () => AddChannelScreen,
  Paywall: () => PaywallScreen,
  Page: () => PageScreen,
  Tv: () => TvScreen,
  Folder: () => FolderScreen,
  MoreTime: () => MoreTimeScreen,
  Block: () => BlockScreen,
};
const PARENT_SCREENS = {
  ...ADULT_SCREENS,
  ProfileList: () => ProfileListScreen,
  Profile: () => ProfileScreen,
  ProfileForm: () => ProfileFormScreen,
  ProfileChannels: () => ChannelsScreen,
  Buttons: () => ButtonsScreen,
  Pin: () => PinScreen,
  Log: () => LogScreen,
  ChildSetup: () => ChildSetupScreen,
  MutedWords: () => MutedWordsScreen,
  Switcher: () => SwitcherScreen,
  TimeLimit: () => TimeLimitScreen,
  Activity: () => ActivityScreen,
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  unseen: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});

// A browser leaves the screens behind in the page, where the keyboard could still reach them.
function Page({ children }) {
  const isFocused = useIsFocused();
  return (
    <Covered isCovered={!isFocused} style={[styles.page, !isFocused && styles.unseen]}>
      {children}
    </Covered>
  );
}
const plainly = ({ children }) => <Page>{children}</Page>;

const screensOf = (screens, layout = plainly) =>
  Object.entries(screens).map(([name, load]) => (
    <Stack.Screen key={name} name={name} getComponent={load} layout={layout} />
  ));

const unlessAdult = ({ route, children }) => (
  <Page>
    <GuardUnlessAdult area={route.key}>{children}</GuardUnlessAdult>
  </Page>
);

const OpenStack = ({ first }) => (
  <Stack.Navigator screenOptions={OPTIONS}>
    {screensOf(first)}
    {screensOf(ADULT_SCREENS, unlessAdult)}
  </Stack.Navigator>
);

// The guard is inside the navigator and around its screens. So a new pass returns to the same page, and only
// leaving the tab forgets it.
function ParentStack({ area, first }) {
  const navigation = useNavigation();
  const usesPictures = useAppValue(({ access }) => access.usesPictures());
  const onBack = usesPictures ? () => navigation.navigate('FeedTab') : undefined;
  if (!useIsFocused()) return null;
  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      layout={({ children }) => (
        <Guard area={area} onBack={onBack}>
          {children}
        </Guard>
      )}
    >
      {screensOf({ ...first, ...PARENT_SCREENS })}
    </Stack.Navigator>
  );
}

export const FeedStack = () => <OpenStack first={{ Feed: () => FeedScreen }} />;
export const ChannelsStack = () => <OpenStack first={{ Channels: () => ChannelsScreen }} />;
export const ProfilesStack = () => <ParentStack area="profiles" first={{ Switcher: () => SwitcherScreen }} />;
export const SettingsStack = () => <ParentStack area="settings" first={{ Settings: () => SettingsScreen }} />;
