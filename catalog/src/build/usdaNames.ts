/** USDA's wording that tells a member nothing, with what takes its place. */
const REWORDINGS: [RegExp, string][] = [
  [/\s*\(includes [^)]*\)/gi, ''],
  [/^(cereals ready-to-eat|cereals), /i, 'Cereal, '],
  [
    /^(alcoholic beverages?|beverages?|candies|crustaceans|mollusks|fish|nuts|seeds|spices|snacks|game meat|leavening agents), (?=.{4})/i,
    '',
  ],
  [
    /, (broilers? or fryers?|all grades|all classes|mixed species|variety meats and by-products|mature seeds|composite of trimmed retail cuts|commercially prepared|year round average|NFS)(?=,|$)/gi,
    '',
  ],
  [/^(Pork|Lamb), (fresh|domestic),/, '$1,'],
  [/separable lean/gi, 'lean'],
  [
    /cooked, (boiled|braised|broiled|roasted|grilled|baked|fried|pan-fried|pan-broiled|stewed|simmered|steamed|microwaved)/gi,
    '$1',
  ],
  [/cooked, (dry|moist) heat/gi, 'cooked'],
  [/boiled, drained/gi, 'boiled'],
  [/\bw\/o\b/gi, 'without'],
  [/\bw\//gi, 'with '],
];

const INITIALISMS = new Set(['BBQ', 'KFC', 'USDA', 'USA', 'DHA', 'ARA', 'BLT', 'UHT']);

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Evens out spacing, and calms the brand names that USDA writes in capitals. */
export function tidyText(text: string): string {
  return capitalised(
    text
      .replace(/(?<![\w'])(Mc)?([A-Z][A-Z']{2,})\b/g, (word, mc = '', rest: string) =>
        INITIALISMS.has(word) ? word : mc + capitalised(rest.toLowerCase()),
      )
      .replace(/\s*,(?!\d)[\s,]*/g, ', ')
      .replace(/, \(/g, ' (')
      .replace(/\s+/g, ' ')
      .replace(/^ |[, ]+$/g, ''),
  );
}

const reworded = (text: string, rewordings: [RegExp, string][]): string =>
  rewordings.reduce((result, [wording, plain]) => result.replace(wording, plain), text);

export const tidyUsdaName = (description: string): string => tidyText(reworded(description, REWORDINGS));

/** USDA's measures are cut from longer notes, so brackets can be spaced out or left open. */
const MEASURE_REWORDINGS: [RegExp, string][] = [
  [/^\(?1? ?NLEA serving\)?/i, '1 serving'],
  [/,?\s*\(?1? ?NLEA serving\)?/i, ''],
  [/,? (without|excluding) refuse|, serving size varied.*|\(not packed\)| \(sum of .*| size(?=\)| =)/gi, ''],
  [/(?<=^|\s)\.(?=\d)/g, '0.'],
  [/(\d)(oz|serving)\b/g, '$1 $2'],
  [/^1 serving [-=] ([^(]*)$/, '1 serving ($1'],
  [/\s*\(\s*/g, ' ('],
  [/\s+\)/g, ')'],
  [/^([^(]*)\)$/, '$1'],
  [/(\([^)]*)$/, '$1)'],
];

/** `.5 cup,  chopped` becomes `0.5 cup, chopped`, and `3 oz ( 1serving )` becomes `3 oz (1 serving)`. */
export const tidyMeasure = (label: string): string => tidyText(reworded(label, MEASURE_REWORDINGS));

/** USDA's common names, less its commodity and meat-cut codes and whatever the name already says. */
export const otherNamesOf = (commonNames: string, name: string): string[] =>
  commonNames
    .split(/[,;]/)
    .map(tidyText)
    .filter((other) => !/\d|USDA|include/i.test(other) && !name.toLowerCase().includes(other.toLowerCase()));
