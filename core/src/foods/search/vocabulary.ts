import type { FoodCategory } from '../categories';

// What search knows of English. Names of whole foods belong in the catalogue's `otherNames`; these lists
// hold the words that can turn up in any name.

const list = (words: string): string[] => words.trim().split(/\s+/);

/** Words that mean the same in a food's name, in a query and in USDA's names. The first stands for the rest. */
export const SAME_WORDS: string[][] = `
  yogurt yoghurt yogourt, donut doughnut, omelet omelette, chili chilli chile, lasagna lasagne, pita pitta,
  whiskey whisky, licorice liquorice, fillet filet, ketchup catsup, barbecue bbq barbeque barbecued,
  savory savoury, flavor flavour flavored flavoured, fiber fibre, soy soya, dal dhal daal dahl,
  shrimp prawn, zucchini courgette, eggplant aubergine brinjal, arugula rocket, beet beetroot,
  chickpea garbanzo, corn sweetcorn maize, ground mince minced, canned tinned, skim skimmed nonfat,
  wholewheat wholemeal, vegetable veg veggie, chocolate choc, mayonnaise mayo, decaf decaffeinated,
  roasted roast, mashed mash, iced ice, light lite, unsweetened sugarless diet zero, boiled hardboiled,
  sandwich sarnie butty, leaf leaves, loaf loaves, half halves, raw uncooked, dried dry, slice sliced, chicken chix`
  .split(',')
  .map(list);

/** Phrases that are read as one word. */
export const PHRASES: [RegExp, string][] = [
  [/\b(?:(?:no|without|zero)(?: added)? sugar|sugar ?free)\b/g, 'unsweetened'],
  [/\b(?:fat ?free|non fat|no fat)\b/g, 'skim'],
  [/\bsemi skim(?:med)?\b/g, 'semiskimmed'],
  [/\b(?:low|reduced) fat\b/g, 'lowfat'],
  [/\b(?:one|1) ?percent\b/g, '1%'],
  [/\b(?:two|2) ?percent\b/g, '2%'],
];

/** They join the words of a name and tell nothing by themselves. */
export const LINKS = new Set(list('a an the of and n with w in on or for from de con'));

/** What follows one of these goes with the food, as in "toast with butter". */
export const SIDE_LINKS = new Set(list('with w in on con'));

export const DENIALS = new Set(list('no not without'));

/** Amounts, containers and praise: they pick a food that has them and rule out none. */
export const ASIDES = new Set(
  list(`
  one two three four five six half quarter some few couple x g gm gram kg ml l oz ounce lb cup tbsp tsp
  tablespoon teaspoon spoon spoonful slice piece pc bowl plate glass mug can tin bottle pint bag pack packet pot
  scoop handful serving portion side square bunch small medium large big mini regular normal original classic
  plain fresh homemade organic natural my leftover cooked sliced chopped diced shredded grated peeled ripe
  seedless boneless skinless lightly thinly thin thick percent pct fillet leaf chunk cube floret`),
);

/** Ways of cooking and serving that change a food little, so that its plain entry will do. */
export const MILD_WORDS = new Set(
  list(`
  boiled steamed grilled baked roasted roast broiled poached toasted sauteed stewed braised seared hot cold warm
  salted unsalted`),
);

/** A name loses nothing when a query leaves these out: "Rice, cooked" is rice. */
export const UNSAID = new Set(list('raw cooked boiled steamed plain fresh regular brewed'));

/** Among a name's details, these say that the food is not ready to eat. */
export const UNREADY = new Set(list('dry powder unprepared dehydrated undiluted'));

/** The word that every food of a category answers to, as in "feta cheese" or "cashew nuts". */
export const KIND_WORDS = new Map<string, string>([
  ['pasta', 'pasta noodle'],
  ['eggs', 'egg'],
  ['breads', 'bread'],
  ['flatbreads', 'bread'],
  ['cereals', 'cereal'],
  ['vegetables', 'vegetable'],
  ['fruit', 'fruit'],
  ['dried-fruit', 'dried fruit'],
  ['nuts', 'nut'],
  ['cheese', 'cheese'],
  ['meat', 'meat'],
  ['fish', 'fish seafood'],
  ['soups', 'soup'],
  ['cookies', 'cookie'],
  ['sweets', 'candy'],
  ['desserts', 'dessert'],
  ['cold-drinks', 'drink'],
  ['alcohol', 'alcohol'],
] satisfies [FoodCategory, string][]);
