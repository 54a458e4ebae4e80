import type { SensorRadio } from './glucoseSource';

declare global {
  /** Set by a browser test before the app loads. */
  var sensorRadioStandIn: SensorRadio | undefined;
}

/** react-native-ble-plx has no web version. */
export const sensorRadio: SensorRadio | undefined = globalThis.sensorRadioStandIn;
