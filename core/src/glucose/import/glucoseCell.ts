import { mgdlFrom, type GlucoseUnit } from '../../units/glucose';
import { ABOVE_RANGE, BELOW_RANGE, isPlausibleMgdl } from '../sensorValue';
import type { GlucoseValue } from './parsedExport';

const MGDL = /mg[\s_]?\/?[\s_]?dl|мг\/дл|毫克\/分升/i;
const MMOL = /mmol|ммоль|毫摩/i;

export function unitNamedIn(text: string): GlucoseUnit | undefined {
  if (MGDL.test(text)) return 'mg/dL';
  return MMOL.test(text) ? 'mmol/L' : undefined;
}

// Clarity translates these. A dot stands for a letter that a spreadsheet's encoding may have mangled.
const LOW_WORD = /^(low?|niedrig|bas(se|s[oa])?|(nivel )?ba(j|ix)[oa]|laag|l.gt?|lavt?|matala|niski|n.zk.)$/i;
const HIGH_WORD = /^(hi(gh)?|hoch|haute?|.lev.e?|(nivel )?alt[oa]|hoog|h.[gjy]t?|korkea|wysoki|vysok.)$/i;
const NUMBER_AND_UNIT = /^(\d{1,6}(?:[.,]\d{1,20})?)\s?(mg\/dl|mmol\/l)?$/i;

export function readGlucoseCell(cell: string, unit: GlucoseUnit): GlucoseValue | 'badValue' | 'implausible' {
  const match = NUMBER_AND_UNIT.exec(cell);
  if (!match?.[1]) {
    if (LOW_WORD.test(cell)) return BELOW_RANGE;
    return HIGH_WORD.test(cell) ? ABOVE_RANGE : 'badValue';
  }
  const mgdl = mgdlFrom(Number(match[1].replace(',', '.')), (match[2] && unitNamedIn(match[2])) || unit);
  return isPlausibleMgdl(mgdl) ? { mgdl } : 'implausible';
}
