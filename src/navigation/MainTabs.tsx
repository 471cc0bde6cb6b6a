import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Icon, type IconName } from '../components/Icon';
import { useIsArtist } from '../hooks/useStore';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncIndicator } from '../screens/shared/SyncIndicator';
import type { MainTabParamList } from '../types/navigation';
import { MainTabBar } from './MainTabBar';

const Tab = createBottomTabNavigator<MainTabParamList>();

function createTabOptions(activeIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={activeIcon} color="accent" />
      ) : (
        <Icon name={icon} color="textSecondary" />
      ),
  };
}

const TAB_OPTIONS = {
  Home: createTabOptions('home-variant', 'home-variant-outline'),
  Library: createTabOptions('view-grid', 'view-grid-outline'),
  Clients: createTabOptions('account-multiple', 'account-multiple-outline'),
  Calendar: createTabOptions('calendar-blank', 'calendar-blank-outline'),
  Settings: createTabOptions('cog', 'cog-outline'),
};

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} accessory={<SyncIndicator />} />;
}

export function MainTabs() {
  const isArtist = useIsArtist();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} options={TAB_OPTIONS.Home} />
      <Tab.Screen name="Library" component={LibraryScreen} options={TAB_OPTIONS.Library} />
      {isArtist && (
        <>
          <Tab.Screen name="Clients" component={ClientsScreen} options={TAB_OPTIONS.Clients} />
          <Tab.Screen name="Calendar" component={CalendarScreen} options={TAB_OPTIONS.Calendar} />
        </>
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} options={TAB_OPTIONS.Settings} />
    </Tab.Navigator>
  );
}
