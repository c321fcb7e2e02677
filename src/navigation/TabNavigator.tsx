import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { AgendaScreen } from '@/features/agenda/screens/AgendaScreen';
import { FinancesScreen } from '@/features/finances/screens/FinancesScreen';
import { PatientsScreen } from '@/features/patient-record/screens/PatientsScreen';
import { SettingsMenuScreen } from '@/features/settings/screens/SettingsMenuScreen';
import { SupervisionScreen } from '@/features/supervision/screens/SupervisionScreen';
import type { TabRoutes } from '@/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Finances" component={FinancesScreen} />
      <Tab.Screen name="Supervision" component={SupervisionScreen} />
      <Tab.Screen name="Settings" component={SettingsMenuScreen} />
    </Tab.Navigator>
  );
}
