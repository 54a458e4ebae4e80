import type { ParsedExport } from '@metabolic/core/glucose/import/parsedExport';
import { placeReadings, type PlacedReadings } from '@metabolic/core/glucose/import/placeReadings';
import { findShiftedImport, type ShiftedImport } from '@metabolic/core/glucose/import/shiftedImport';
import type { DateOrder } from '@metabolic/core/glucose/import/writtenTime';
import { newReadingChanges } from '@metabolic/core/glucose/readings';
import { namedZone, type Zone } from '@metabolic/core/time/zone';
import { useMemo, useState } from 'react';
import { useLogbook } from '@/hooks/useLogbook';
import { deviceZone } from '@/lib/clock';

/** Stands for the file, which has no origin until it is imported. */
const UNSAVED_ORIGIN = 'preview';

interface ImportPreview extends PlacedReadings {
  newCount: number;
  shifted?: ShiftedImport;
  zone: Zone;
  /** Undefined for the device's own zone. */
  zoneName?: string;
  setZoneName: (name?: string) => void;
  /** Undefined until the member answers, where the file does not tell. */
  order?: DateOrder;
  setOrder: (order: DateOrder) => void;
}

export function useImportPreview(parsed: ParsedExport): ImportPreview {
  const { dates } = parsed;
  const [nowMs] = useState(Date.now);
  const [zoneName, setZoneName] = useState<string>();
  const [order, setOrder] = useState(dates.basis === 'guess' ? undefined : dates.order);
  const zone = useMemo(() => (zoneName ? namedZone(zoneName) : deviceZone), [zoneName]);
  const shownOrder = order ?? dates.order;
  const placed = useMemo(
    () => placeReadings(parsed, { zone, order: shownOrder, nowMs }),
    [parsed, zone, shownOrder, nowMs],
  );
  const logbook = useLogbook('glucoseOrigin', 'sensorDay');
  const newCount = useMemo(
    () => newReadingChanges(logbook, UNSAVED_ORIGIN, placed.readings).added,
    [logbook, placed],
  );
  const shifted = useMemo(() => findShiftedImport(logbook, placed.readings), [logbook, placed]);
  return { ...placed, newCount, shifted, zone, zoneName, setZoneName, order, setOrder };
}
