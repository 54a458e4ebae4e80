import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { textUpTo } from '@metabolic/core/schemas/values';
import { instantOf, type Moment } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { z } from 'zod';
import { formatNumber } from '../format/number';

/** Trimmed text that can be stored. With `missing`, a blank field gets that message. */
export function textInput(maxLength = MAX_NAME_LENGTH, missing?: string): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(missing ? 1 : 0, missing)
    .max(maxLength, t('fields.tooLong', { max: formatNumber(maxLength) }))
    .refine((text) => textUpTo(Infinity).safeParse(text).success, t('fields.unstorable'));
}

/** No log may lie in the future. */
export const pastMomentInput = (): z.ZodType<Moment, Moment> =>
  z.string().refine((moment) => instantOf(moment) <= Date.now(), t('fields.inFuture'));
