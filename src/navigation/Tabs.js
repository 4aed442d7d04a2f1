import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useColors } from '../context/look';
import { ChannelsStack, FeedStack, ProfilesStack, SettingsStack } from './stacks';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const NO_TITLE = { enabled: false };
const BACK_TO_FIRST_PAGE = { popToTopOnBlur: true };

// No linking and no restored state, on purpose: either would be a way round the guard.
export const Tabs = memo(function Tabs({ relaunch }) {
  const { background, scheme } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background } }),
    [background, scheme],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={NO_TITLE}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} relaunch={relaunch} />}
      >
        <Tab.Screen name="FeedTab" component={FeedStack} options={BACK_TO_FIRST_PAGE} />
        <Tab.Screen name="ChannelsTab" component={ChannelsStack} options={BACK_TO_FIRST_PAGE} />
        <Tab.Screen name="ProfilesTab" component={ProfilesStack} />
        <Tab.Screen name="SettingsTab" component={SettingsStack} />
      </Tab.Navigator>
    </NavigationContainer>
  );
});
