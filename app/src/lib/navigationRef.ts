import { createNavigationContainerRef } from '@react-navigation/native';

/** For opening a screen from outside one, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();
