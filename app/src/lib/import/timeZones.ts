import { namedZone } from '@metabolic/core/time/zone';

// Hermes cannot list the zones that it knows. These cover the rules that most people live under.
const CITIES = {
  Africa: 'Cairo Casablanca Johannesburg Lagos Nairobi',
  America:
    'Anchorage Argentina/Buenos_Aires Bogota Caracas Chicago Denver Halifax Lima Los_Angeles Mexico_City New_York ' +
    'Phoenix Puerto_Rico Regina Santiago Sao_Paulo St_Johns Toronto Vancouver',
  Asia:
    'Bangkok Beirut Dhaka Dubai Hong_Kong Jakarta Jerusalem Kabul Karachi Kathmandu Kolkata Manila Riyadh Seoul ' +
    'Shanghai Singapore Taipei Tashkent Tehran Tokyo Yangon',
  Atlantic: 'Azores Reykjavik',
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Europe:
    'Amsterdam Athens Berlin Dublin Helsinki Istanbul Lisbon London Madrid Moscow Paris Prague Rome Stockholm ' +
    'Warsaw Zurich',
  Pacific: 'Auckland Fiji Honolulu',
};

const ZONE_NAMES = [
  'UTC',
  ...Object.entries(CITIES).flatMap(([region, cities]) =>
    cities.split(' ').map((city) => `${region}/${city}`),
  ),
];

export const cityOf = (zoneName: string): string => zoneName.replace(/.*\//, '').replace(/_/g, ' ');

function isZoneName(name: string): boolean {
  try {
    namedZone(name);
    return true;
  } catch {
    return false;
  }
}

/** The listed zones that match, by city. Any other is found by its full name, such as `America/Havana`. */
export function zonesMatching(query: string): string[] {
  const typed = query.trim().replace(/\s+/g, '_');
  const listed = ZONE_NAMES.filter((name) => name.toLowerCase().includes(typed.toLowerCase()));
  if (listed.length === 0 && typed.includes('/') && isZoneName(typed)) return [typed];
  return listed.sort((first, second) => (cityOf(first) < cityOf(second) ? -1 : 1));
}
