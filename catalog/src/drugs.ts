import { findByName } from '@metabolic/core/lookup/findByName';
import type { Drug } from '@metabolic/core/schemas/medication';

const MOST_FOUND = 20;

/** Searches `tables/drugs.csv`, which is loaded on first use. */
export const findDrugs = (query: string): Drug[] =>
  findByName<Drug>(require('../generated/drugs.json'), query).slice(0, MOST_FOUND);
