/** What each shortfall of a match costs. The food with the lowest sum comes first. */
export const COST = {
  // Faults: the query is not found as it was typed.
  missingFood: 800,
  missingWord: 350,
  missingSide: 240,
  twoTypos: 230,
  typo: 170,
  /** Taken off a typo that sounds the same. */
  soundsAlike: 30,

  // Whose food it is.
  furtherTier: 120,
  /** A word that only begins one of USDA's is more likely a slip for an everyday word. */
  furtherPrefix: 75,
  /** For one of USDA's branded foods, so that its generic ones come first. */
  brand: 25,
  familiar: -90,

  // How well one of the food's names fits.
  missingMildWord: 22,
  /** For a raw or canned food, when the query says that it was cooked. */
  rawForCooked: 20,
  missingAside: 8,
  prefix: 14,
  /** For the start of a word that only one food has; less for commoner words. */
  rarePrefix: 12,
  respaced: 0.5,
  inAnotherName: 16,
  unsaidWord: 14,
  unsaidDetail: 5,
  /** Meat and fish are eaten cooked, and a mix or a powder made up, unless the query says otherwise. */
  unsaidUnready: 25,
  /** The most that unsaid words can add up to, so that a long name stays within its tier. */
  unsaidAtMost: 60,
  headUnsaid: 8,
  headNotLast: 3,
  otherName: 1,
  /** For the last food of a table; the first pays nothing. */
  lateInTable: 0.9,
} as const;
