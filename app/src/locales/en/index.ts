import * as coaching from './coaching';
import * as devices from './devices';
import * as foods from './foods';
import * as frame from './frame';
import * as glucose from './glucose';
import * as health from './health';
import * as insights from './insights';
import * as meals from './meals';
import * as onboarding from './onboarding';

/** Each export of each file is a top-level key. */
export const en = {
  ...frame,
  ...onboarding,
  ...foods,
  ...meals,
  ...glucose,
  ...devices,
  ...insights,
  ...health,
  ...coaching,
};
