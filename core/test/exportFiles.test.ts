import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseExport } from '../src/glucose/import/parseExport';
import { placeReadings } from '../src/glucose/import/placeReadings';
import { namedZone } from '../src/time/zone';
import { clarityCsv, libreCsv, readFile } from './support/exportFiles';

const AT = '2025-03-20T08:00:00';
const AT_MS = Date.parse(`${AT}Z`);

describe('Clarity', () => {
  test('keeps sensor rows only, with Low and High as beyond the range', async () => {
    const { readings, skipped } = await readFile(
      clarityCsv([
        [AT, 104],
        ['2025-03-20T08:02:00', 99, 'Calibration'],
        ['2025-03-20T08:05:00', 'Low'],
        ['2025-03-20T08:10:00', 'HIGH'],
      ]),
    );
    expect(readings).toEqual([
      { atMs: AT_MS, mgdl: 104 },
      { atMs: AT_MS + 300_000, mgdl: 40, beyondRange: 'low' },
      { atMs: AT_MS + 600_000, mgdl: 400, beyondRange: 'high' },
    ]);
    expect(Object.keys(skipped)).toEqual(['notAReading']);
    expect(skipped.notAReading?.count).toBe(2);
  });

  test('reads a language whose headers and event names it has never seen', async () => {
    const { pairs, unit } = await readFile(
      [
        'Nr;Aika (VVVV-KK-PPThh:mm:ss);Tyyppi;a;b;c;d;Arvo (mmol/l);e;f;g;Muutos (mmol/l/min)',
        '1;;Hälytys;;;;;3,9;;;;',
        `2;${AT};Arvio;;;;;6,1;;;;`,
        '3;2025-03-20T08:01:00;Kalibrointi;;;;;9,0;;;;',
        '4;2025-03-20T08:05:00;Arvio;;;;;Matala;;;;',
      ].join('\n'),
    );
    expect(unit).toBe('mmol/L');
    expect(pairs).toEqual([
      ['2025-03-20T08:00', 110],
      ['2025-03-20T08:05', 40],
    ]);
  });

  test('keeps the Spanish words for Low and High', async () => {
    const { readings } = await readFile(
      [
        'Marca temporal (AAAA-MM-DDThh:mm:ss);Tipo de evento;Nivel de glucosa (mg/dl)',
        `${AT};Niveles estimados de glucosa;Nivel bajo`,
        '2025-03-20T12:00:00;Niveles estimados de glucosa;Nivel alto',
      ].join('\n'),
    );
    expect(readings.map(({ beyondRange }) => beyondRange)).toEqual(['low', 'high']);
  });

  test('a file of calibrations has no readings', async () => {
    expect(await parseExport(clarityCsv([[AT, 99, 'Calibration']]))).toMatchObject({ problem: 'noReadings' });
  });

  test('names the first row and cell of each kind that it skips', async () => {
    const rows = [
      [AT, 100],
      ['soon', 101],
      [AT, '???'],
      [AT, 6.1],
      [AT, 5000],
      ['2025-03-21T08:00:00', 102],
    ];
    const { readings, skipped } = await readFile(clarityCsv(rows), { nowMs: AT_MS });
    expect(readings).toHaveLength(1);
    expect(skipped).toMatchObject({
      badTime: { count: 1, row: 4, example: 'soon' },
      badValue: { count: 1, row: 5, example: '???' },
      implausible: { count: 2, row: 6, example: '6.1' },
      future: { count: 1, row: 8 },
    });
  });
});

test.each([
  'ID\tTime\tRecord Type\tHistoric Glucose (mg/dL)',
  'ID\tHora\tTipo de registro\tHist\ufffdrico glucosa (mg/dL)',
])('reads the file of Libre’s desktop program, headed %s', async (header) => {
  const { pairs } = await readFile(`Member\n${header}\n7\t2025/03/20 08:00\t0\t104`);
  expect(pairs).toEqual([['2025-03-20T08:00', 104]]);
});

describe('an export saved again', () => {
  const ROWS = [
    ['2025-03-20 08:00', 6.1],
    ['2025-03-20 08:15', 7.2],
  ];
  const FILES = {
    Clarity: clarityCsv(ROWS, 'mmol/L'),
    LibreView: libreCsv(
      [['2025-03-20 07:00', '', 6, '"tea, then\ntoast"'], ...ROWS, ['2025-03-20 08:20', 7.5, 1]],
      { unit: 'mmol/L' },
    ),
  };
  const cellsOf = (text) => Papa.parse<string[]>(text, { delimiter: ',' }).data;
  const rewritten =
    (change, options = {}) =>
    (text) =>
      Papa.unparse(cellsOf(text).map(change), options);
  const SAVES = {
    'semicolons and decimal commas': rewritten((row) => row.map((cell) => cell.replace('.', ',')), {
      delimiter: ';',
    }),
    tabs: rewritten((row) => row, { delimiter: '\t' }),
    'every cell quoted': rewritten((row) => row, { quotes: true }),
    'padded cells': rewritten((row) => row.map((cell) => ` ${cell} `)),
    'an empty first column': rewritten((row) => ['', ...row]),
    'columns in reverse': rewritten((row) => [...row].reverse()),
    'Windows line ends and a byte-order mark': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`,
    'old Mac line ends': (text) => text.replaceAll('\n', '\r'),
    'upper case': (text) => text.toUpperCase(),
    'lower case': (text) => text.toLowerCase(),
    'blank rows': (text) => `\n${text.replaceAll('\n', '\n\n,,,,\n')}`,
    'title rows': (text) => `sep=,\n[March] My glucose; in mg/dL\n\n${text}`,
  };

  for (const [format, text] of Object.entries(FILES)) {
    test.each(Object.entries(SAVES))(`from ${format} with %s reads the same`, async (_, save) => {
      expect((await readFile(save(text))).pairs).toEqual([
        ['2025-03-20T08:00', 110],
        ['2025-03-20T08:15', 130],
      ]);
    });
  }
});

describe('Nightscout', () => {
  const entry = (minute, sgv, more = {}) => ({ type: 'sgv', date: AT_MS + minute * 60_000, sgv, ...more });
  const read = (entries) => readFile(JSON.stringify(entries));

  test('drops an error code, and keeps the code for Low as below the range', async () => {
    const { readings, skipped, needsZone } = await read([
      entry(15, 39),
      entry(10, '103', { direction: 'FortyFiveDown' }),
      entry(5, 5, { direction: 'NOT COMPUTABLE' }),
      entry(0, 104),
      { type: 'mbg', date: AT_MS, mbg: 99 },
    ]);
    expect(readings).toEqual([
      { atMs: AT_MS, mgdl: 104 },
      { atMs: AT_MS + 600_000, mgdl: 103, trend: 'falling' },
      { atMs: AT_MS + 900_000, mgdl: 39, beyondRange: 'low' },
    ]);
    expect(skipped).toMatchObject({ errorCode: { count: 1 }, notAReading: { count: 1 } });
    expect(needsZone).toBe(false);
  });

  test('converts a value tagged mmol/L, and skips and counts one that lost its unit', async () => {
    const { pairs, skipped } = await read([entry(0, 6.1, { units: 'mmol/L' }), entry(5, 6.1)]);
    expect(pairs).toEqual([['2025-03-20T08:00', 110]]);
    expect(skipped).toEqual({ noUnit: { count: 1, row: 2, example: '6.1' } });
  });

  test('ignores a mmol/L tag on values that are plainly mg/dL', async () => {
    const { pairs } = await read([entry(0, 110, { units: 'mmol' }), entry(5, 5, { units: 'mmol' })]);
    expect(pairs).toEqual([['2025-03-20T08:00', 110]]);
  });

  test.each([
    ['API v3', JSON.stringify({ status: 200, result: [entry(0, 104)] })],
    ['a database dump', `{"sgv":{"$numberInt":"104"},"date":{"$numberLong":"${AT_MS}"}}\n{"type":"cal"}\n`],
    ['seconds', JSON.stringify([{ sgv: 104, date: AT_MS / 1000 }])],
    ['only a written date', '\ufeff[{"sgv":104,"dateString":"2025-03-20T01:00:00.000-0700"}]'],
  ])('reads %s', async (_, text) => {
    expect((await readFile(text)).pairs).toEqual([['2025-03-20T08:00', 104]]);
  });
});

describe('any other file', () => {
  test.each([
    ['empty', ' \n'],
    ['pdf', '%PDF-1.7'],
    ['workbookOrZip', 'PK\x03\x04\0'],
    ['notUtf8', '\ufffd\ufffdI\0n\0d\0'],
    ['markup', '<?xml version="1.0"?>'],
    ['brokenJson', '[{"sgv":104,'],
    ['notEntries', '[{"eventType":"Meal Bolus"}]'],
    ['unknownColumns', 'date,amount\n2025-03-20,12'],
    ['noUnit', libreCsv([[AT, 6.1]], { unit: '' })],
    ['wrongUnit', libreCsv([9.5, 14.1, 18.3, 22.4].map((mmol) => [AT, mmol]))],
    ['noReadings', libreCsv([[AT, 100, 1]])],
  ])('is refused as %s', async (problem, text) => {
    expect(await parseExport(text)).toMatchObject({ problem });
  });

  test('is refused past 50 MB', async () => {
    expect(await parseExport('x'.repeat(50_000_001))).toEqual({ problem: 'tooLarge' });
  });
});

describe('a large file', () => {
  const timeOf = (index) => new Date(AT_MS + index * 300_000).toISOString().slice(0, 19);

  test('reports its progress, and loses no row where it is cut into slices', async () => {
    const rows = Array.from({ length: 9000 }, (_, index) => [
      timeOf(index),
      100,
      0,
      `"${'note\n'.repeat(20)}"`,
    ]);
    const shares: number[] = [];
    const parsed = await parseExport(libreCsv(rows), (share) => void shares.push(share));
    if ('problem' in parsed) throw new Error(parsed.problem);
    expect(parsed.rows.map(({ row }) => row)).toEqual(rows.map((_, index) => index + 3));
    expect(parsed.skipped).toEqual({});
    expect(shares.length).toBeGreaterThan(3);
    expect(shares).toEqual([...shares].sort());
    expect(shares.at(-1)).toBe(1);
  });

  test('counts the rows that a stray quote swallows', async () => {
    const rows = [
      [timeOf(0), 100, 0, '"half a note'],
      [timeOf(1), 101],
      [timeOf(2), 102],
    ];
    const { readings, skipped } = await readFile(libreCsv(rows));
    expect(readings).toHaveLength(1);
    expect(skipped.damaged).toMatchObject({ count: 2, row: 3 });
  });
});

test('no text crashes the parser or yields an impossible reading', async () => {
  const files = [
    clarityCsv([
      [AT, 104],
      ['2025-03-20T08:05:00', 'Low'],
    ]),
    libreCsv([
      ['03-04-2025 08:00 PM', 104],
      ['04-04-2025 08:00', 99],
    ]),
    JSON.stringify([
      { sgv: 104, date: AT_MS },
      { sgv: '99', dateString: AT },
    ]),
  ];
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('"', ',', '\n', '9', '-', 'e9'));
  const damaged = fc
    .tuple(fc.constantFrom(...files), fc.nat(400), fc.nat(5), junk)
    .map(([text, at, cut, insert]) => text.slice(0, at) + insert + text.slice(at + cut));
  const oddEntries = fc
    .array(
      fc.record({ sgv: fc.oneof(fc.jsonValue(), fc.nat(700)), date: fc.jsonValue(), units: fc.jsonValue() }),
    )
    .map((entries) => JSON.stringify(entries));
  const zone = namedZone('America/New_York');

  await fc.assert(
    fc.asyncProperty(fc.oneof(junk, fc.json(), oddEntries, damaged, damaged), async (text) => {
      const parsed = await parseExport(text);
      if ('problem' in parsed) return true;
      const { readings } = placeReadings(parsed, { zone, order: parsed.dates.order, nowMs: AT_MS * 2 });
      return readings.every(({ atMs, mgdl }) => Number.isInteger(atMs) && mgdl >= 19.5 && mgdl < 600.5);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
