import type { Activity } from '@metabolic/core/schemas/exercise';

/** The rows of `tables/activities.csv`, the commonest first. Loaded on first use. */
export const activities = (): Activity[] => require('../generated/activities.json');
