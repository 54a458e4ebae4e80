import type { HealthStore } from './healthStore.types';

declare global {
  /** Set by a browser test before the app loads. */
  var healthStoreStandIn: HealthStore | undefined;
}

/** A browser has none. Phones take the `.ios` and `.android` files in place of this one. */
export const healthStore: HealthStore | undefined = globalThis.healthStoreStandIn;
