import type {
  ExportProblem,
  ParsedExport,
  ProgressListener,
  SkippedRows,
} from '@metabolic/core/glucose/import/parsedExport';
import { parseExport } from '@metabolic/core/glucose/import/parseExport';
import type { SensorReading } from '@metabolic/core/glucose/readings';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useSingleRun } from '@/hooks/useSingleRun';
import { confirmByTouch } from '@/lib/haptics';
import { pickTextFile } from '@/lib/import/pickedFile';
import { storeImport } from '@/lib/import/storeImport';

export interface FoundExport {
  /** New for each pick, so that one file's zone and date order never carry over to the next. */
  key: string;
  fileName: string;
  parsed: ParsedExport;
}

type ImportStep =
  | { name: 'start' }
  | { name: 'reading' | 'saving'; share: number }
  | { name: 'refused'; fileName?: string; problem: ExportProblem | 'unreadable'; skipped?: SkippedRows }
  | { name: 'preview'; found: FoundExport }
  | { name: 'failed' }
  | { name: 'done'; added: number; lastMs: number };

interface ImportFlow {
  step: ImportStep;
  pick: () => Promise<void>;
  store: (fileName: string, readings: SensorReading[]) => Promise<void>;
}

/** Drawing after every slice would take longer than reading it. */
const REDRAW_MS = 80;

export function useImportFlow(): ImportFlow {
  const workspace = useWorkspace();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  function progressOf(name: 'reading' | 'saving'): ProgressListener {
    let drawnMs = 0;
    return async (share) => {
      if (Math.abs(Date.now() - drawnMs) < REDRAW_MS) return;
      setStep({ name, share });
      await new Promise((resolve) => setTimeout(resolve));
      drawnMs = Date.now();
    };
  }

  const pick = useSingleRun(async () => {
    const file = await pickTextFile().catch(() => ({ name: undefined, problem: 'unreadable' }) as const);
    if (!file) return;
    if ('problem' in file) return setStep({ name: 'refused', fileName: file.name, problem: file.problem });
    const onProgress = progressOf('reading');
    await onProgress(0);
    const parsed = await parseExport(file.text, onProgress);
    const fileName = file.name;
    setStep(
      'problem' in parsed
        ? { name: 'refused', fileName, ...parsed }
        : { name: 'preview', found: { key: randomUUID(), fileName, parsed } },
    );
  });

  async function store(fileName: string, readings: SensorReading[]): Promise<void> {
    try {
      const added = await storeImport(workspace, fileName, readings, progressOf('saving'));
      confirmByTouch();
      setStep({ name: 'done', added, lastMs: readings.at(-1)?.atMs ?? Date.now() });
    } catch {
      setStep({ name: 'failed' });
    }
  }
  return { step, pick, store };
}
