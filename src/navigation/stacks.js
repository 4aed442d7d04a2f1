import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { Covered } from '../components/common/Covered';
import { AddChannelScreen } from '../screens/AddChannelScreen';
import { ButtonsScreen } from '../screens/ButtonsScreen';
import { ChannelsScreen } from '../screens/ChannelsScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { PageScreen } from '../screens/PageScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PinScreen } from '../screens/PinScreen';
import { ProfileFormScreen } from '../screens/ProfileFormScreen';
import { ProfileListScreen } from '../screens/ProfileListScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SwitcherScreen } from '../screens/SwitcherScreen';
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
};
const PARENT_SCREENS = {
  ...ADULT_SCREENS,
  ProfileList: () => ProfileListScreen,
  Profile: () => ProfileScreen,
  ProfileForm: () => ProfileFormScreen,
  ProfileChannels: () => ChannelsScreen,
  Buttons: () => ButtonsScreen,
  Pin: () => PinScreen,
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

// The whole stack is inside the guard, so it is unmounted with the pass and starts afresh with the next.
const ParentStack = ({ area, first }) => (
  <Guard area={area}>
    <Stack.Navigator screenOptions={OPTIONS}>{screensOf({ ...first, ...PARENT_SCREENS })}</Stack.Navigator>
  </Guard>
);

export const FeedStack = () => <OpenStack first={{ Feed: () => FeedScreen }} />;
export const ChannelsStack = () => <OpenStack first={{ Channels: () => ChannelsScreen }} />;
export const ProfilesStack = () => <ParentStack area="profiles" first={{ Switcher: () => SwitcherScreen }} />;
export const SettingsStack = () => <ParentStack area="settings" first={{ Settings: () => SettingsScreen }} />;
