import type { BleManager, Subscription } from 'react-native-ble-plx';
import { CGM_CHARACTERISTICS, CGM_SERVICE } from '@metabolic/core/glucose/bluetooth/session';
import type { Unreadable } from '@metabolic/core/glucose/bluetooth/wire';
import { SECOND_MS } from '@metabolic/core/time/duration';
import { readyManager } from './bleManager';
import { SensorError } from './glucoseSource';

type Characteristic = keyof typeof CGM_CHARACTERISTICS;

const CONNECT_LIMIT_MS = 15 * SECOND_MS;

// Values cross the library as base64.
const toBytes = (value: string | null): Uint8Array =>
  Uint8Array.from(atob(value ?? ''), (character) => character.charCodeAt(0));
const toBase64 = (bytes: Uint8Array): string => btoa(String.fromCharCode(...bytes));

/** One Bluetooth link to a sensor's CGM service, in bytes. Once dropped or closed it is never used again. */
export class CgmConnection {
  private readonly subscriptions: Subscription[] = [];
  private isOpen = true;

  private constructor(
    private readonly manager: BleManager,
    private readonly sensorId: string,
    private readonly onDrop: () => void,
  ) {
    this.subscriptions.push(manager.onDeviceDisconnected(sensorId, () => this.drop()));
  }

  static async open(sensorId: string, onDrop: () => void): Promise<CgmConnection> {
    const manager = await readyManager();
    // iOS can hand a restored link back to a relaunched app.
    if (!(await manager.isDeviceConnected(sensorId))) {
      await manager.connectToDevice(sensorId, { timeout: CONNECT_LIMIT_MS });
    }
    return new CgmConnection(manager, sensorId, onDrop);
  }

  async discover(): Promise<void> {
    await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.sensorId);
  }

  async read<Value extends object>(
    name: Characteristic,
    decode: (bytes: Uint8Array) => Value | Unreadable,
  ): Promise<Value> {
    const { value } = await this.manager.readCharacteristicForDevice(
      this.sensorId,
      CGM_SERVICE,
      CGM_CHARACTERISTICS[name],
    );
    const decoded = decode(toBytes(value));
    if ('error' in decoded) throw new SensorError('unreadable');
    return decoded;
  }

  listen(name: Characteristic, onValue: (bytes: Uint8Array) => void): void {
    this.subscriptions.push(
      this.manager.monitorCharacteristicForDevice(
        this.sensorId,
        CGM_SERVICE,
        CGM_CHARACTERISTICS[name],
        (_, update) => {
          if (!update) this.drop();
          else if (this.isOpen) onValue(toBytes(update.value));
        },
      ),
    );
  }

  /** The only write that the app makes to a sensor. */
  async requestRecords(request: Uint8Array): Promise<void> {
    await this.manager.writeCharacteristicWithResponseForDevice(
      this.sensorId,
      CGM_SERVICE,
      CGM_CHARACTERISTICS.recordAccess,
      toBase64(request),
    );
  }

  async close(): Promise<void> {
    if (!this.isOpen) return;
    this.isOpen = false;
    for (const subscription of this.subscriptions) subscription.remove();
    // Rejects when the link is already down, which is the state that was asked for.
    await this.manager.cancelDeviceConnection(this.sensorId).catch(() => {});
  }

  private drop(): void {
    if (this.isOpen) void this.close().then(this.onDrop);
  }
}
