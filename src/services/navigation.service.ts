import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { AppState } from 'react-native';
import type { Destination, StackParams } from '../types/navigation.types';

export const rootNavigation = createNavigationContainerRef<StackParams>();

/** Opens a screen from outside React, as when a notification is tapped. */
export const openDestination = ({ name, params }: Destination): void =>
  rootNavigation.dispatch(
    CommonActions.navigate(name, params, { pop: name === 'Tabs' }),
  );

/** Whether the member is looking at this screen, and at this item if one is named. */
export const isOnScreen = (name: keyof StackParams, id?: string): boolean => {
  const route = rootNavigation.isReady()
    ? rootNavigation.getCurrentRoute()
    : undefined;
  const shownId = route?.params && 'id' in route.params && route.params.id;
  return (
    AppState.currentState !== 'background' &&
    route?.name === name &&
    (!id || id === shownId)
  );
};
