import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { Destination } from './notifier/notifier.types';

/** For opening a screen from outside one, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();

/** Goes back to the screen if it is already open, as the tabs always are. */
export const openDestination = ({ name, params }: Destination): void =>
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
