import { SECOND_MS } from '@metabolic/core/time/duration';
import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import {
  problemOf,
  type NearbySensor,
  type SensorProblem,
  type SensorRadio,
} from '@/lib/sensor/glucoseSource';
import { sensorKeeperFor } from '@/lib/sensor/sensorKeeper';

const SEARCH_MS = 30 * SECOND_MS;

type PairingStep =
  | { name: 'warning' }
  | { name: 'searching' }
  | { name: 'searched'; problem?: SensorProblem }
  | { name: 'connecting'; sensor: NearbySensor };

interface Pairing {
  step: PairingStep;
  found: NearbySensor[];
  search: () => void;
  /** Resolves to whether the sensor is now paired. */
  choose: (sensor: NearbySensor) => Promise<boolean>;
}

export function usePairing(radio: SensorRadio): Pairing {
  const workspace = useWorkspace();
  const [step, setStep] = useState<PairingStep>({ name: 'warning' });
  const [found, setFound] = useState<NearbySensor[]>([]);

  const isSearching = step.name === 'searching';
  useEffect(() => {
    if (!isSearching) return;
    const scan = new AbortController();
    const limit = setTimeout(() => setStep({ name: 'searched' }), SEARCH_MS);
    // A sensor advertises several times a second.
    const add = (sensor: NearbySensor): void =>
      setFound((known) => (known.some(({ id }) => id === sensor.id) ? known : [...known, sensor]));
    radio.scan(add, scan.signal).catch((error: unknown) => {
      if (!scan.signal.aborted) setStep({ name: 'searched', problem: problemOf(error) });
    });
    return () => {
      clearTimeout(limit);
      scan.abort();
    };
  }, [isSearching, radio]);

  async function choose(sensor: NearbySensor): Promise<boolean> {
    setStep({ name: 'connecting', sensor });
    try {
      await sensorKeeperFor(workspace).pair(sensor);
      return true;
    } catch (error) {
      setStep({ name: 'searched', problem: problemOf(error) });
      return false;
    }
  }
  return { step, found, search: () => setStep({ name: 'searching' }), choose };
}
