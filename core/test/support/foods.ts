import { testFood } from './records';

/** A searchable food with round figures; not a real one. */
export const namedFood = (name, overrides = {}) => ({
  ...testFood({ id: name, name }),
  otherNames: [],
  servings: [],
  custom: false,
  ...overrides,
});
