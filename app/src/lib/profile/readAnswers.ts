import {
  ADULT_AGE,
  adultBirthYears,
  heightCmFrom,
  INCHES_PER_FOOT,
  lowestTargetKg,
  splitInches,
} from '@metabolic/core/profile/bodyRules';
import type { ProfileAndWeight } from '@metabolic/core/profile/saveProfile';
import { BOUNDS, MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { profileSchema, type Profile } from '@metabolic/core/schemas/profile';
import type { Day } from '@metabolic/core/time/day';
import { CM_PER_INCH, kgFrom, weightIn, type UnitSystem } from '@metabolic/core/units/body';
import { readTypedNumber, roundTo } from '@metabolic/core/units/typedNumber';
import { t } from 'i18next';
import type { z } from 'zod';
import { formatWeight } from '../format/number';
import { textInput } from '../forms/inputs';
import { numberInput, weightRule } from '../forms/numberInput';
import {
  answersSchema,
  CENTIMETRES,
  feetAndInchesTexts,
  writeMeasures,
  type AnswerName,
  type Answers,
} from './answers';

export type Problems = Partial<Record<AnswerName, string>>;

/** What could be read, in stored units, and a message for each answer that could not. */
export interface AnswersRead {
  values: Partial<Profile> & { weightKg?: number };
  problems: Problems;
}

type TextAnswer = { [Name in AnswerName]: Answers[Name] extends string ? Name : never }[AnswerName];

/** Collects problems while answers are read. A refused answer reads as undefined. */
class Reader {
  readonly problems: Problems = {};

  constructor(readonly answers: Answers) {}

  refuse(name: AnswerName, message?: string): undefined {
    this.problems[name] = message;
    return undefined;
  }

  isBlank(name: TextAnswer): boolean {
    return this.answers[name].trim() === '';
  }

  parse<Value>(name: TextAnswer, schema: z.ZodType<Value, string>, ifBlank?: string): Value | undefined {
    if (this.isBlank(name)) return ifBlank === undefined ? undefined : this.refuse(name, ifBlank);
    const { data, error } = schema.safeParse(this.answers[name]);
    return error ? this.refuse(name, error.issues[0]?.message) : data;
  }
}

function readEmail(reader: Reader): string | undefined {
  const email = reader.parse('email', textInput());
  return profileSchema.shape.email.safeParse(email).success
    ? email
    : reader.refuse('email', t('profile.problems.email'));
}

function readFeetAndInches(reader: Reader): number | undefined {
  const { feet: feetText, inches: inchesText, exact } = reader.answers;
  if (reader.isBlank('feet')) return reader.refuse('feet', t('profile.problems.height'));
  const written = feetAndInchesTexts(exact.heightCm);
  if (feetText.trim() === written.feet && inchesText.trim() === written.inches) return exact.heightCm;

  const feet = readTypedNumber(feetText);
  const inches = readTypedNumber(inchesText.trim() || '0');
  if (!('value' in feet) || !Number.isInteger(feet.value))
    return reader.refuse('feet', t('profile.problems.feet'));
  if (!('value' in inches) || inches.value >= INCHES_PER_FOOT)
    return reader.refuse('inches', t('profile.problems.inches'));

  const heightCm = heightCmFrom({ feet: feet.value, inches: inches.value });
  const { min, max } = BOUNDS.heightCm;
  if (heightCm >= min && heightCm <= max) return heightCm;
  const limit = (total: number): string => t('profile.feetAndInches', { ...splitInches(total) });
  return reader.refuse(
    'feet',
    t('fields.outOfRange', {
      min: limit(Math.ceil(min / CM_PER_INCH)),
      max: limit(Math.floor(max / CM_PER_INCH)),
    }),
  );
}

function readMeasures(reader: Reader): Answers['exact'] {
  const { units, exact, goal } = reader.answers;
  const weightSchema = (stored?: number): z.ZodType<number, string> =>
    numberInput(weightRule(units), stored).schema;
  return {
    heightCm:
      units === 'metric'
        ? reader.parse(
            'centimetres',
            numberInput(CENTIMETRES, exact.heightCm).schema,
            t('profile.problems.height'),
          )
        : readFeetAndInches(reader),
    weightKg: reader.parse('weight', weightSchema(exact.weightKg), t('profile.problems.weight')),
    targetWeightKg: reader.parse(
      'targetWeight',
      weightSchema(exact.targetWeightKg),
      goal === 'weight' || goal === 'both' ? t('profile.problems.target') : undefined,
    ),
  };
}

function readBirthYear(reader: Reader, today: Day): number | undefined {
  if (reader.isBlank('birthYear')) return undefined;
  const { min, max } = adultBirthYears(today);
  const typed = readTypedNumber(reader.answers.birthYear);
  const year = 'value' in typed && Number.isInteger(typed.value) ? typed.value : 0;
  if (year >= min && year <= max) return year;
  const isMinor = year > max && year <= max + ADULT_AGE;
  return reader.refuse(
    'birthYear',
    isMinor ? t('profile.problems.minor', { age: ADULT_AGE }) : t('profile.problems.birthYear', { min, max }),
  );
}

/** Rounded up, so that the figure named is accepted. */
const formatLowestTarget = (kg: number, units: UnitSystem): string =>
  formatWeight(kgFrom(Math.ceil(roundTo(weightIn(kg, units) * 10, 6)) / 10, units), units);

export function readAnswers(answers: Answers, today: Day): AnswersRead {
  const reader = new Reader(answers);
  const measures = readMeasures(reader);
  const lowestKg = lowestTargetKg(measures.heightCm ?? 0);
  if (measures.targetWeightKg !== undefined && measures.targetWeightKg < lowestKg) {
    reader.refuse(
      'targetWeight',
      t('profile.problems.underweight', { lowest: formatLowestTarget(lowestKg, answers.units) }),
    );
  }
  const values = {
    ...measures,
    name: reader.parse('name', textInput(MAX_NAME_LENGTH), t('profile.problems.name')),
    email: readEmail(reader),
    birthYear: readBirthYear(reader, today),
    sex: answers.sex ?? undefined,
    goal: answers.goal ?? reader.refuse('goal', t('profile.problems.goal')),
    units: answers.units,
    glucoseUnit: answers.glucoseUnit,
    measuresWith: answers.measuresWith ?? undefined,
    disclaimerAcceptedAt:
      answers.disclaimerAcceptedAt ?? reader.refuse('disclaimerAcceptedAt', t('profile.problems.disclaimer')),
  };
  return { values, problems: reader.problems };
}

/** Undefined while any answer has a problem. */
export function completeProfile(answers: Answers, today: Day): ProfileAndWeight | undefined {
  const { values, problems } = readAnswers(answers, today);
  if (Object.keys(problems).length > 0 || values.weightKg === undefined) return undefined;
  return { profile: profileSchema.parse(values), weightKg: values.weightKg };
}

/** A form's rules: it passes when the answers that it asks for have no problem. */
export const answersFormSchema = (asked: readonly AnswerName[], today: Day): z.ZodType<Answers, Answers> =>
  answersSchema.superRefine((answers, context) => {
    const { problems } = readAnswers(answers, today);
    for (const name of asked) {
      if (problems[name]) context.addIssue({ code: 'custom', path: [name], message: problems[name] });
    }
  });

/** A weight that makes no sense as it stands stays as typed, since it was probably meant in the other unit. */
export function convertAnswers(answers: Answers, units: UnitSystem): Answers {
  const converted = writeMeasures(readMeasures(new Reader(answers)), units);
  return {
    ...answers,
    ...converted,
    weight: converted.weight || answers.weight,
    targetWeight: converted.targetWeight || answers.targetWeight,
  };
}
