import { CommonActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import type { Navigator } from '../common/NotificationPresenter';
import { isModuleSection } from './lastSection';
import type { RootStackParamList } from './RootStack';

/**
 * `navigate` reuses the current screen if it has the same name, which would replace the open record and carry its
 * state over to the alert's record. This navigator pushes a new screen instead.
 */
export function createAlertNavigator(container: NavigationContainerRef<RootStackParamList>): Navigator {
  function navigate(name: string, params?: object, options?: { pop?: boolean }): void {
    const route = container.getCurrentRoute();
    const isOtherRecordOpen =
      route?.name === name && !isModuleSection(name) && hashKey([route.params]) !== hashKey([params]);

    container.dispatch(
      isOtherRecordOpen ? StackActions.push(name, params) : CommonActions.navigate(name, params, options),
    );
  }

  return { navigate } as Navigator;
}
