import { expect, test } from 'bun:test';
import { readActivities, readDrugRows } from '../catalog/src/build/healthTables';
import { referenceRows } from './folder';

test("each activity's MET value is that of its Compendium entry", () => {
  const published = new Map(
    referenceRows('food/met_compendium_2024.csv').map((row) => [
      row['Activity Code'],
      Number(row['MET Value']),
    ]),
  );
  expect(readActivities().length).toBeGreaterThanOrEqual(60);
  for (const { name, met, code } of readActivities()) expect(met, name).toBe(published.get(code));
});

test("each drug's rxcui is that of its RxTerms row, and that row is the drug named", () => {
  const published = new Map(
    referenceRows('food/rxterms_2026_names.csv').map((row) => [row.DISPLAY_NAME, row]),
  );
  const firstWord = (text) => text.toLowerCase().match(/[a-z]+/)?.[0];
  expect(readDrugRows().length).toBeGreaterThanOrEqual(300);
  for (const { name, also_called, rxcui, rxterms_name } of readDrugRows()) {
    const row = published.get(rxterms_name);
    expect(rxcui, name).toBe(row?.SXDG_RXCUI);
    expect([firstWord(name), firstWord(also_called)], name).toContain(firstWord(rxterms_name));
  }
});
