import { crcOf } from '@metabolic/core/glucose/bluetooth/wire';

const { BleError, BleErrorCode, BleErrorCodeMessage } = jest.requireActual(
  'react-native-ble-plx/src/BleError',
);

const MINUTE = 60_000;
const uint16 = (value) => [value & 0xff, value >> 8];
const withCrc = (bytes) => [...bytes, ...uint16(crcOf(Uint8Array.from(bytes)))];
const characteristic = (bytes) => ({ value: Buffer.from(bytes).toString('base64') });
const failure = (name) => new BleError({ errorCode: BleErrorCode[name] }, BleErrorCodeMessage);
const shortUuid = (uuid) => uuid.slice(4, 8);

/** A CGM with CRCs and an unset clock, behind the methods of ble-plx's `BleManager`. It is our reading of the service. */
class SimulatedSensor {
  reset() {
    return Object.assign(this, {
      power: 'PoweredOn',
      inReach: true,
      connected: false,
      scanning: false,
      stopped: false,
      /** Protected reads that fail while the pairing dialog is up. */
      refusedReads: 0,
      /** Runs before each stored record is sent; it may return other bytes to send, or 'stop'. */
      beforeSending: () => undefined,
      writes: [],
      monitors: new Map(),
      dropListeners: new Set(),
    }).startSession(0, []);
  }

  /** A session that began `ageMin` ago and took `values` five minutes apart. */
  startSession(ageMin, values) {
    this.startMs = Date.now() - ageMin * MINUTE;
    this.records = values.map((word, index) => ({ word, offset: index * 5 }));
    return this;
  }

  get ageMin() {
    return Math.floor((Date.now() - this.startMs) / MINUTE);
  }

  /** Takes a reading now, and sends it if a phone listens. */
  measure(word) {
    const record = { word, offset: this.ageMin };
    this.records.push(record);
    this.notify('2aa7', this.bytesOf(record));
  }

  dropLink() {
    this.connected = false;
    for (const listener of [...this.monitors.values()]) listener(failure('DeviceDisconnected'), null);
    for (const listener of [...this.dropListeners]) listener(null, { id: 'sensor' });
    this.monitors.clear();
  }

  bytesOf({ word, offset }) {
    return withCrc([8, 0, ...uint16(word), ...uint16(offset)]);
  }

  notify(name, bytes) {
    if (this.connected) this.monitors.get(name)?.(null, characteristic(bytes));
  }

  report(from) {
    const records = this.records.filter(({ offset }) => offset >= from);
    for (const record of records) {
      const sent = this.beforeSending(record) ?? this.bytesOf(record);
      if (sent === 'stop') return;
      this.notify('2aa7', sent);
    }
    this.notify('2a52', [6, 0, 1, records.length > 0 ? 1 : 6]);
  }

  manager = {
    onStateChange: (listener) => {
      void Promise.resolve().then(() => ['Unknown', this.power].forEach((state) => listener(state)));
      return { remove() {} };
    },
    connectedDevices: async () => [],
    startDeviceScan: async (services, _, listener) => {
      this.scanning = true;
      if (services.map(shortUuid).includes('181f'))
        listener(null, { id: 'sensor', name: null, localName: 'CGM 1234' });
    },
    stopDeviceScan: async () => void (this.scanning = false),
    isDeviceConnected: async () => this.connected,
    connectToDevice: async () => {
      if (!this.inReach) throw failure('OperationTimedOut');
      this.connected = true;
    },
    cancelDeviceConnection: async () => {
      if (!this.connected) throw failure('DeviceNotConnected');
      this.dropLink();
    },
    onDeviceDisconnected: (_, listener) => {
      this.dropListeners.add(listener);
      return { remove: () => this.dropListeners.delete(listener) };
    },
    discoverAllServicesAndCharacteristicsForDevice: async () => {},
    readCharacteristicForDevice: async (_, __, uuid) => {
      if (!this.connected) throw failure('DeviceNotConnected');
      if (this.refusedReads-- > 0) throw failure('CharacteristicReadFailed');
      const values = {
        '2aa8': [0, 0x10, 0, 0x59],
        '2aa9': [...uint16(this.ageMin), Number(this.stopped), 0, 0],
        '2aaa': [0, 0, 0, 0, 0, 0, 0, 0x80, 0xff],
      };
      return characteristic(withCrc(values[shortUuid(uuid)]));
    },
    monitorCharacteristicForDevice: (_, __, uuid, listener) => {
      this.monitors.set(shortUuid(uuid), listener);
      return {
        // The library reports a cancelled subscription to its listener as an error.
        remove: () => this.monitors.delete(shortUuid(uuid)) && listener(failure('OperationCancelled'), null),
      };
    },
    writeCharacteristicWithResponseForDevice: async (_, __, uuid, value) => {
      const bytes = [...Buffer.from(value, 'base64')];
      this.writes.push({ to: shortUuid(uuid), bytes });
      void Promise.resolve().then(() => this.report(bytes[1] === 1 ? 0 : bytes[3] | (bytes[4] << 8)));
    },
  };
}

export const sensor = new SimulatedSensor().reset();

/** What `jest.mock('react-native-ble-plx')` should return. */
export const bleLibrary = {
  BleError,
  BleErrorCode,
  State: jest.requireActual('react-native-ble-plx/src/TypeDefinition').State,
  BleManager: function BleManager() {
    return sensor.manager;
  },
};
