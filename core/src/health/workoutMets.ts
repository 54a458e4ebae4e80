/**
 * For a workout whose health store gives no energy: the general or moderate entry for its kind in the 2024 Adult
 * Compendium of Physical Activities (Herrmann et al.), with that entry's code. The first match counts.
 */
export const WORKOUT_METS: [name: RegExp, met: number, code: string][] = [
  [/^walking/, 3.8, '17190'],
  [/running/, 7.5, '12020'],
  [/^stationary cycling/, 6.8, '01200'],
  [/^cycling/, 7, '01014'],
  [/swimming/, 6, '18310'],
  [/hiking/, 5.3, '17082'],
  [/strength|weightlifting/, 3.5, '02054'],
  [/calisthenics|core training/, 3.8, '02022'],
  [/interval/, 7, '02210'],
  [/cross training|boot camp/, 5, '02035'],
  [/exercise class|mixed.*cardio/, 5.5, '02060'],
  [/elliptical/, 5, '02048'],
  [/^rowing/, 5, '02071'],
  [/stair/, 6.8, '17131'],
  [/jump rope/, 11, '02068'],
  [/yoga/, 2.3, '02175'],
  [/pilates/, 2.8, '02105'],
  [/stretching|flexibility|cooldown/, 2.3, '02101'],
  [/tai chi/, 3.3, '15670'],
  [/danc/, 3.8, '03070'],
  [/table tennis/, 4, '15660'],
  [/tennis/, 6.8, '15675'],
  [/squash/, 7.3, '15652'],
  [/soccer/, 7, '15610'],
  [/basketball/, 7.5, '15055'],
  [/volleyball/, 4, '15710'],
  [/^golf/, 4.5, '15255'],
  [/skiing/, 7, '19075'],
];

/** An unknown kind counts as rest, so that a guess never inflates what the member may eat. */
const RESTING_MET = 1;

export const workoutMet = (activity: string): number =>
  WORKOUT_METS.find(([name]) => name.test(activity.toLowerCase()))?.[1] ?? RESTING_MET;
