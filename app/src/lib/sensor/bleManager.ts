import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { SensorError, type SensorProblem } from './glucoseSource';

const ANDROID_12 = 31;

const STATE_PROBLEMS: Partial<Record<State, SensorProblem>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'notAllowed',
  [State.PoweredOff]: 'bluetoothOff',
};

const ERROR_PROBLEMS: Partial<Record<BleErrorCode, SensorProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'notAllowed',
  [BleErrorCode.LocationServicesDisabled]: 'notAllowed',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.ServiceNotFound]: 'unreadable',
  [BleErrorCode.CharacteristicNotFound]: 'unreadable',
  // Every characteristic of the service needs a paired link.
  [BleErrorCode.CharacteristicReadFailed]: 'notPaired',
};

export function sensorErrorFrom(error: unknown): SensorError {
  if (error instanceof SensorError) return error;
  return new SensorError((error instanceof BleError && ERROR_PROBLEMS[error.errorCode]) || 'outOfReach');
}

/** iOS asks by itself, when the manager is first made. */
export async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  if (Object.values(answers).some((answer) => answer !== 'granted')) throw new SensorError('notAllowed');
}

let manager: BleManager | undefined;

/** The manager, once Bluetooth is on. It is made on first use, so a member without a sensor is never asked. */
export async function readyManager(): Promise<BleManager> {
  // The identifier lets iOS relaunch the app for the sensor's traffic.
  const ble = (manager ??= new BleManager({
    restoreStateIdentifier: 'glucose-sensor',
    restoreStateFunction() {},
  }));
  let subscription: { remove(): void } | undefined;
  const state = await new Promise<State>((resolve) => {
    subscription = ble.onStateChange((next) => {
      if (next !== State.Unknown && next !== State.Resetting) resolve(next);
    }, true);
  });
  subscription?.remove();
  const problem = STATE_PROBLEMS[state];
  if (problem) throw new SensorError(problem);
  return ble;
}
