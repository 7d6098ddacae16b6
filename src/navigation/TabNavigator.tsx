import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParamList } from '@/config/routes';
import { SavedListScreen } from '@/screens/SavedListScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ToolsScreen } from '@/screens/ToolsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Saved" component={SavedListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
