import type { Food } from '../../schemas/food';
import { COST } from './costs';
import type { FoodIndex, IndexedName, Term, Tier } from './foodIndex';
import type { QueryWord } from './query';

export interface Match {
  food: Food;
  tier: Tier;
  cost: number;
  /** The part of the cost that comes from typos and missing words. */
  fault: number;
  lacksWord: boolean;
  /** One of USDA's foods that has the words only by chance: among its details, as a sandwich has "crispy bacon", or two typos away. */
  byChance: boolean;
  /** False when the words are only a part of one of its other names, as "milk" is of "coffee with milk". */
  byName: boolean;
}

export interface LookedUpWord extends QueryWord {
  matches: Map<Term, number>;
}

const NO_MATCH = 0xffff;
const CHEAPEST_TYPO = COST.typo - COST.soundsAlike;

/** One word's costs, laid out by term and by food because the loops below run on every keystroke. */
interface WordCosts extends QueryWord {
  byTerm: Uint16Array;
  byFood: Uint16Array;
}

function layOut(word: LookedUpWord, index: FoodIndex, neededFound: Uint8Array): WordCosts {
  const byTerm = new Uint16Array(index.terms.size).fill(NO_MATCH);
  const byFood = new Uint16Array(index.foods.length).fill(NO_MATCH);
  word.matches.forEach((cost, term) => {
    byTerm[term.id] = cost;
    for (const position of term.foods) {
      const known = byFood[position] ?? NO_MATCH;
      if (known === NO_MATCH && word.needed) neededFound[position] = (neededFound[position] ?? 0) + 1;
      if (cost < known) byFood[position] = cost;
    }
  });
  return { ...word, byTerm, byFood };
}

/** Whether the query says all of a name, as "salted almonds" does "Almonds". */
function isSpeltOut(name: IndexedName, words: WordCosts[], prefixesCount: boolean): boolean {
  const says = (cost = NO_MATCH): boolean =>
    cost !== NO_MATCH && (prefixesCount || cost === 0 || cost >= CHEAPEST_TYPO);
  const isSaid = (id: number, at: number): boolean =>
    at >= name.mainTerms || name.unsaidCosts[at] === 0 || words.some(({ byTerm }) => says(byTerm[id]));
  return name.mainTerms > 0 && name.termIds.every(isSaid);
}

const holdsEveryWord = ({ termIds }: IndexedName, words: WordCosts[]): boolean =>
  words.every(({ needed, byTerm }) => !needed || termIds.some((id) => byTerm[id] !== NO_MATCH));

/** Whether the query has the word that says what the food is, or else its brand. */
const saysWhatItIs = (names: IndexedName[], words: WordCosts[], isBranded: boolean): boolean =>
  names.some(({ headId, termIds: [firstId = headId] }) =>
    words.some(({ byTerm }) => byTerm[isBranded ? firstId : headId] !== NO_MATCH),
  );

/** How far one name is from saying what the query says, no more and no less. */
function misfitOf(name: IndexedName, words: WordCosts[], position: number): number {
  const { termIds, unsaidCosts, headId } = name;
  let misfit = 0;
  let saidTerms = 0;
  let headCost: number = COST.headUnsaid;
  for (const word of words) {
    const best = word.byFood[position] ?? NO_MATCH;
    if (best === NO_MATCH) continue;
    let at = 0;
    while (at < termIds.length && word.byTerm[termIds[at] ?? 0] !== best) at++;
    if (at === termIds.length) {
      misfit += word.needed ? COST.inAnotherName : word.missingCost / 2;
      continue;
    }
    saidTerms |= 1 << at;
    if (termIds[at] === headId) headCost = word.missingCost === COST.missingFood ? 0 : COST.headNotLast;
  }
  if (saidTerms === 0) return Infinity;

  let unsaid = 0;
  for (let at = 0; at < termIds.length; at++) if (!(saidTerms & (1 << at))) unsaid += unsaidCosts[at] ?? 0;
  return misfit + headCost + (COST.unsaidAtMost * unsaid) / (COST.unsaidAtMost + unsaid);
}

/** The foods that have every needed word or, with `near`, those that a part of the query names. */
export function scoreFoods(index: FoodIndex, lookedUp: LookedUpWord[], near: boolean): Match[] {
  const { foods, tier } = index;
  const neededFound = new Uint8Array(foods.length);
  const words = lookedUp.map((word) => layOut(word, index, neededFound));
  const neededCount = words.filter((word) => word.needed).length;
  const saysCooked = words.some((word) => word.missingCost === COST.missingMildWord);
  const enough = near ? 1 : neededCount;

  const matches: Match[] = [];
  foods.forEach((food, position) => {
    const found = neededFound[position] ?? 0;
    if (found < enough) return;
    const names = index.names[position] ?? [];
    const lacksWord = found < neededCount;
    // Words picked from several names make no match alone: "Cauliflower, raw" or "cauliflower rice" is not raw rice.
    const fits = (name: IndexedName): boolean =>
      holdsEveryWord(name, words) || isSpeltOut(name, words, !lacksWord);
    if (neededCount > 1 && !names.some(fits)) return;

    let cost = (tier === 'further' ? COST.furtherTier : 0) + (COST.lateInTable * position) / foods.length;
    let fault = 0;
    for (const word of words) {
      const best = word.byFood[position] ?? NO_MATCH;
      const wordCost = best === NO_MATCH ? word.missingCost : best;
      cost += wordCost;
      if (wordCost >= CHEAPEST_TYPO) fault += wordCost;
    }

    if (saysCooked && /, (raw|canned)\b/.test(food.name)) cost += COST.rawForCooked;

    const isBranded = index.branded[position] === true;
    if (isBranded) cost += COST.brand;
    const byChance = tier === 'further' && (fault > COST.typo || !saysWhatItIs(names, words, isBranded));

    let misfit = Infinity;
    let byName = false;
    names.forEach((name, at) => {
      const nameMisfit = misfitOf(name, words, position);
      byName ||= at === 0 ? nameMisfit < Infinity : nameMisfit <= COST.headNotLast;
      misfit = Math.min(misfit, nameMisfit + (at === 0 ? 0 : COST.otherName));
    });
    matches.push({ food, tier, cost: cost + misfit, fault, lacksWord, byChance, byName });
  });
  return matches;
}
