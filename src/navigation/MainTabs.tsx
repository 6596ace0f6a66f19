import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { guardScreen } from '../screens/BrokenScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { usePalette } from '../theme/usePalette';
import type { TabScreens } from './routes';

const Tabs = createBottomTabNavigator<TabScreens>();

const tab = (id: string, title: string): BottomTabNavigationOptions => ({
  title,
  tabBarButtonTestID: `tab-${id}`,
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? id : `${id}-outline`} tone={focused ? 'text' : 'quiet'} size={22} />
  ),
});

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        // Two tabs leave room beside the icon, where large text still fits.
        tabBarLabelPosition: 'beside-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 13, fontWeight: '600' },
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.quiet,
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={tab('home', t('home.title'))} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('settings', t('settings.title'))}
      />
    </Tabs.Navigator>
  );
}
