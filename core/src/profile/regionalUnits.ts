import type { UnitSystem } from '../units/body';
import type { GlucoseUnit } from '../units/glucose';
import { countryOfPhone } from './phoneNumber';

// Both lists are model-labelled, and only choose what a setting starts as.
const POUND_REGIONS = 'US AS GU MP PR VI LR MM'.split(' ');
const MMOL_COUNTRIES = [
  'GB GG IM JE IE NL CH LI MT DK FO GL IS NO SE FI AX EE LV LT',
  'CZ SK HU SI HR BA RS ME MK BG RU BY UA MD KZ UZ',
  'CA AU NZ FJ CN HK MO SG MY BN VN ZA',
].flatMap((line) => line.split(' '));

export const unitsInRegion = (region: string | null): UnitSystem =>
  POUND_REGIONS.includes(region ?? '') ? 'imperial' : 'metric';

export const glucoseUnitForPhone = (phone: string): GlucoseUnit =>
  MMOL_COUNTRIES.includes(countryOfPhone(phone) ?? '') ? 'mmol/L' : 'mg/dL';
