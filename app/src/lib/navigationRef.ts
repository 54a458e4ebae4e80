import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Destination } from './notifier/notifier.types';

/** For opening a screen from outside one, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();

/** The screen under a sheet still shows. */
export function isSheetOpen(): boolean {
  const options: NativeStackNavigationOptions | undefined = navigationRef.current?.getCurrentOptions();
  return options?.presentation === 'transparentModal';
}

/** Any screen but a tab opens anew, since an open form would keep its values and save them under the new params. */
export function openDestination({ name, params }: Destination): void {
  const top = navigationRef.getCurrentRoute();
  if (name === 'Tabs') navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  else if (top?.name !== name || JSON.stringify(top.params) !== JSON.stringify(params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
