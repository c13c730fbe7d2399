import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { getNotificationIpoId } from '@lotbook/core';
import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '../services/ServicesContext';
import type { RootStackParamList } from './routes';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

function openNotificationTarget(navigation: RootNavigation, notificationId: string): void {
  const ipoId = getNotificationIpoId(notificationId);
  if (ipoId === null) {
    navigation.navigate('Tabs', { screen: 'IPOs' }, { pop: true });
    return;
  }
  const route = navigation.getCurrentRoute();
  const isAlreadyOpen = route?.name === 'IpoDetail' && shallow(route.params, { ipoId });
  // `navigate` would reuse the Detail of another issue, with its scroll position and state.
  if (!isAlreadyOpen) navigation.dispatch(StackActions.push('IpoDetail', { ipoId }));
}

/** Opens the screen of a tapped notification. `navigation` must be ready. */
export function NotificationTapHandler({ navigation }: { navigation: RootNavigation }): ReactNode {
  const { notifier } = useServices();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(
    () =>
      notifier.subscribeToTaps((notificationId) => {
        dismissSheets();
        openNotificationTarget(navigation, notificationId);
      }),
    [notifier, navigation, dismissSheets],
  );
  return null;
}
