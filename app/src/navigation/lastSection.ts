import { getVisibleModules, type Principal } from '@kezek/domain';
import type { InitialState, NavigationState } from '@react-navigation/native';
import { MODULE_ROUTES } from '../common/modules';

const MODULE_SECTIONS: string[] = Object.values(MODULE_ROUTES);
const PERMANENT_TABS = ['Home', 'Alerts', 'Settings'];

export function isModuleSection(routeName: string): boolean {
  return MODULE_SECTIONS.includes(routeName);
}

/** The topmost open module, or else the selected tab. */
export function getCurrentSection({ routes }: NavigationState): string {
  const moduleRoute = routes.filter(({ name }) => isModuleSection(name)).at(-1);
  const tabState = routes[0]?.state;
  return moduleRoute?.name ?? tabState?.routes[tabState.index ?? 0]?.name ?? 'Home';
}

/** Returns undefined, which opens Home, if `lastSection` is no longer allowed. */
export function buildInitialState(principal: Principal, lastSection = 'Home'): InitialState | undefined {
  const isVisibleModule = getVisibleModules(principal).some((moduleName) => MODULE_ROUTES[moduleName] === lastSection);
  const isTab = PERMANENT_TABS.includes(lastSection) || (lastSection === MODULE_ROUTES.time && isVisibleModule);

  if (isTab) return { routes: [{ name: 'Tabs', state: { routes: [{ name: lastSection }] } }] };
  return isVisibleModule ? { routes: [{ name: 'Tabs' }, { name: lastSection }] } : undefined;
}
