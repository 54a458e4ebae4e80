import type { Profile } from '../schemas/profile';
import { ONLY_ID } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { dayOf, type Moment } from '../time/moment';
import { profileChanges, weightKgOn } from './calorieTarget';

export interface ProfileAndWeight {
  profile: Profile;
  weightKg: number;
}

/**
 * The profile and the first weight. Nothing, if another device's profile has arrived meanwhile. Two devices
 * that finish apart on one day share the weight's id, and so make one record.
 */
export function onboardingChanges(
  logbook: Logbook<'profile'>,
  { profile, weightKg }: ProfileAndWeight,
  now: Moment,
): Change[] {
  if (logbook.get('profile', ONLY_ID)) return [];
  return [
    { kind: 'weight', id: `first-${dayOf(now)}`, body: { at: now, weightKg } },
    ...profileChanges(profile, dayOf(now)),
  ];
}

/** Applies only what differs from `opened`, so that what arrived from another device during the edit stays. */
export function profileEditChanges(
  logbook: Logbook<'profile' | 'targetBasis' | 'weight'>,
  opened: { profile: Profile; weightKg?: number },
  { profile, weightKg }: ProfileAndWeight,
  now: Moment,
): Change[] {
  const fields = Object.keys({ ...opened.profile, ...profile }) as (keyof Profile)[];
  const edits = fields.filter((field) => profile[field] !== opened.profile[field]);
  const edited = {
    ...(logbook.get('profile', ONLY_ID) ?? profile),
    ...Object.fromEntries(edits.map((field) => [field, profile[field]])),
  };
  // After a flight west, an earlier edit can be dated tomorrow, and would then take over again.
  const superseded = logbook
    .days('targetBasis')
    .filter((day) => day > dayOf(now))
    .map((id): Change => ({ kind: 'targetBasis', id, body: null }));
  const changes = edits.length > 0 ? [...superseded, ...profileChanges(edited, dayOf(now))] : [];
  const isNewWeight = weightKg !== opened.weightKg && weightKg !== weightKgOn(logbook, dayOf(now));
  return isNewWeight ? [...changes, { kind: 'weight', body: { at: now, weightKg } }] : changes;
}
