import { importFromHealthStore } from '../health/healthLink';
import type { Recipient } from '../sensor/deviceWork';
import { continueSampleRun } from '../sensor/sampleRun';
import { sensorKeeperFor } from '../sensor/sensorKeeper';

/** Stores what is new in every connected source. Never rejects, and one that fails or is slow holds up no other. */
export async function collectFromDevices(recipient: Recipient): Promise<void> {
  await Promise.allSettled([
    sensorKeeperFor(recipient).sync(),
    importFromHealthStore(recipient),
    continueSampleRun(recipient),
  ]);
}
