import type { Device } from 'react-native-ble-plx';
import { CGM_SERVICE } from '@metabolic/core/glucose/bluetooth/session';
import { readyManager, requestBluetoothPermission, sensorErrorFrom } from './bleManager';
import { BluetoothSource } from './bluetoothSource';
import type { SensorRadio } from './glucoseSource';

export const sensorRadio: SensorRadio | undefined = {
  async scan(onFound, signal) {
    await requestBluetoothPermission();
    const manager = await readyManager();
    const report = (device: Device): void =>
      onFound({ id: device.id, name: device.localName ?? device.name ?? '' });

    // A sensor that its maker's app holds on this phone no longer advertises.
    (await manager.connectedDevices([CGM_SERVICE])).forEach(report);
    if (signal.aborted) return;
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        manager
          .startDeviceScan([CGM_SERVICE], null, (error, device) => (device ? report(device) : reject(error)))
          .catch(reject);
      });
    } catch (error) {
      throw sensorErrorFrom(error);
    } finally {
      await manager.stopDeviceScan();
    }
  },

  open: (sensorId, events, session) => new BluetoothSource(sensorId, events, session),
};
