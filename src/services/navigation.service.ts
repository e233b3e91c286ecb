import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import type { Destination, StackParams } from '../types/navigation.types';

export const rootNavigation = createNavigationContainerRef<StackParams>();

/** Opens a screen from outside React, as when a notification is tapped. */
export const openDestination = ({ name, params }: Destination): void =>
  rootNavigation.dispatch(
    CommonActions.navigate(name, params, { pop: name === 'Tabs' }),
  );
