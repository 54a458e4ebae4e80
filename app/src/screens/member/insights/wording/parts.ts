import type { SwapIdea } from '@metabolic/core/insights/swaps';
import { t } from 'i18next';

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export const swapLine = ({ from: { food }, to }: SwapIdea): string =>
  t('insights.swapLine', { from: food.name, fromGi: String(food.gi), to: to.name, toGi: String(to.gi) });
