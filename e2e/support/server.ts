import { spawnServer } from '../../scripts/support/serverProcess';

/** In the range that the UK keeps for fiction. */
export const COACH_PHONES = Array.from(
  { length: 100 },
  (_, index) => `+4477009009${String(index).padStart(2, '0')}`,
);

/** The real server, with numbers to sign in with. */
export async function launchServer(settings = {}, launch = undefined) {
  let members = 0;
  let coaches = 0;
  return {
    ...(await spawnServer({ COACH_PHONES: COACH_PHONES.join(), ...settings }, launch)),
    /** Numbers that North America keeps for fiction. */
    newPhone: () =>
      `+1${[202, 212, 213, 312, 415, 617][Math.floor(members / 100)]}55501${String(members++ % 100).padStart(2, '0')}`,
    newCoachPhone: () => COACH_PHONES[coaches++],
  };
}
