import SearchableMap from 'minisearch/SearchableMap';
import type { Food } from '../../schemas/food';
import { COST } from './costs';
import { KIND_WORDS, LINKS, SIDE_LINKS, UNREADY, UNSAID } from './vocabulary';
import { spellingsOf, termOf, wordsOf } from './words';

/** `own` holds a member's custom foods; `further` holds USDA's, which come after the everyday ones. */
export type Tier = 'own' | 'everyday' | 'further';

export interface Term {
  id: number;
  /** The positions of the foods that have it in a name, ascending. */
  foods: number[];
}

export interface IndexedName {
  termIds: number[];
  /** For each term, the cost of a query that does not say it. */
  unsaidCosts: number[];
  /** The term that says what the food is: "bread" in "Banana bread, toasted". */
  headId: number;
  /** How many of the terms come before the first comma, after which there are only details. */
  mainTerms: number;
}

export interface FoodIndex {
  tier: Tier;
  foods: readonly Food[];
  /** For each food, its name and then its other names. */
  names: IndexedName[][];
  /** For each food, whether it is one of USDA's with a brand in its name. */
  branded: boolean[];
  terms: Map<string, Term>;
  /** Words as they are spelt, for look-up by prefix and by edit distance. */
  spellings: SearchableMap<Term>;
  /** Terms of foods that are not in this index. They are no typos: perch is not a peach. */
  termsElsewhere: ReadonlySet<string>;
}

/** For USDA's names, which capitalise little else after their first word. */
export const hasBrand = (name: string): boolean => / (?!Atlantic|Pacific)[A-Z][a-z]/.test(name);

/** Meat, fish and a dry grain are eaten cooked, so "raw rice" must not pass for plain "rice". */
const needsCooking = ({ name, category }: Food): boolean =>
  category === 'meat' || category === 'fish' || name.includes(', dry');

function unsaidCostOf(word: string, isDetail: boolean, food: Food): number {
  if (word === 'raw' && needsCooking(food)) return COST.unsaidUnready;
  if (isDetail && UNREADY.has(word)) return COST.unsaidUnready;
  return UNSAID.has(word) ? 0 : isDetail ? COST.unsaidDetail : COST.unsaidWord;
}

/** The order of `foods` settles ties, so plain and common foods go first. */
export function indexFoods(
  foods: readonly Food[],
  tier: Tier,
  termsElsewhere: readonly string[] = [],
): FoodIndex {
  const terms = new Map<string, Term>();
  const spellings = new SearchableMap<Term>();
  const seenWords = new Map<string, Term>();

  function termFor(word: string): Term {
    const seen = seenWords.get(word);
    if (seen) return seen;
    const key = termOf(word);
    const term = terms.get(key) ?? { id: terms.size, foods: [] };
    terms.set(key, term);
    seenWords.set(word, term);
    for (const spelling of [word, ...spellingsOf(key)]) spellings.set(spelling, term);
    return term;
  }

  function indexName(text: string, position: number, food: Food): IndexedName {
    const name: IndexedName = { termIds: [], unsaidCosts: [], headId: -1, mainTerms: 0 };
    let isDetail = false;
    for (const clause of text.split(/, |\(/)) {
      let isSide = false;
      for (const word of wordsOf(clause)) {
        isSide ||= SIDE_LINKS.has(word);
        if (LINKS.has(word)) continue;
        const term = termFor(word);
        if (!isDetail && !isSide) name.headId = term.id;
        if (name.termIds.includes(term.id)) continue;
        if (term.foods[term.foods.length - 1] !== position) term.foods.push(position);
        name.termIds.push(term.id);
        name.unsaidCosts.push(unsaidCostOf(word, isDetail, food));
        if (!isDetail) name.mainTerms++;
      }
      isDetail = true;
    }
    return name;
  }

  const names = foods.map((food, position) => {
    const { name, otherNames, category } = food;
    // USDA says of hundreds of foods whether they were salted, which does not make them a kind of salt.
    const texts = [name.replace(/, with(out)? (added )?salt( added)?/, ''), ...otherNames];
    const kind = KIND_WORDS.get(category);
    // In brackets, it counts as a detail and not as what the food is called.
    if (kind && tier === 'everyday') texts.push(`(${kind})`);
    return texts.map((text) => indexName(text, position, food));
  });
  const branded = foods.map(({ name }) => tier === 'further' && hasBrand(name));
  return { tier, foods, names, branded, terms, spellings, termsElsewhere: new Set(termsElsewhere) };
}
