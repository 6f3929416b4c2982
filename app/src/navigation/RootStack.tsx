import { getVisibleModules, type ModuleName } from '@kezek/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useHasPermission, useSession } from '../data/session/sessionContexts';
import { AlertsScreen } from '../features/alerts';
import { bookingScreens } from '../features/bookings';
import { callScreens } from '../features/calls';
import { checklistScreens } from '../features/checklists';
import { siteScreens } from '../features/checklists/sites';
import { HomeScreen } from '../features/home/HomeScreen';
import { orderScreens } from '../features/orders';
import { passScreens } from '../features/passes';
import { queueScreens } from '../features/queue';
import { requestScreens } from '../features/requests';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { taskScreens } from '../features/tasks';
import { TimeScreen, timeScreens } from '../features/time';
import { FloatingTabBar } from './FloatingTabBar';

function createModuleCondition(moduleName: ModuleName): () => boolean {
  return function useIsModuleVisible() {
    return getVisibleModules(useSession()).includes(moduleName);
  };
}

function useCanViewSites(): boolean {
  return useHasPermission('sites.view');
}

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <FloatingTabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Time: { screen: TimeScreen, if: createModuleCondition('time') },
    Alerts: AlertsScreen,
    Settings: SettingsScreen,
  },
});

/** A module's screens exist only while it is visible, so they close by themselves when it is switched off. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Tabs },
  groups: {
    orders: { if: createModuleCondition('orders'), screens: orderScreens },
    calls: { if: createModuleCondition('calls'), screens: callScreens },
    time: { if: createModuleCondition('time'), screens: timeScreens },
    checklists: { if: createModuleCondition('checklists'), screens: checklistScreens },
    sites: { if: useCanViewSites, screens: siteScreens },
    queue: { if: createModuleCondition('queue'), screens: queueScreens },
    requests: { if: createModuleCondition('requests'), screens: requestScreens },
    bookings: { if: createModuleCondition('bookings'), screens: bookingScreens },
    passes: { if: createModuleCondition('passes'), screens: passScreens },
    tasks: { if: createModuleCondition('tasks'), screens: taskScreens },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;
