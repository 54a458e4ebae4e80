import type { UseFormReturn } from 'react-hook-form';
import type { AnswerName, Answers } from '@/lib/profile/answers';
import { answersFormSchema } from '@/lib/profile/readAnswers';
import { useSchemaForm } from './useSchemaForm';
import { useToday } from './useTime';

export type AnswersForm = UseFormReturn<Answers, unknown, Answers>;

export interface AnswersFormProps {
  form: AnswersForm;
  /** What the keyboard's key does after the last field. Without it, the key closes the keyboard. */
  onDone?: () => unknown;
}

/** Holds all of a profile's answers, and checks those that are `asked`. */
export const useAnswersForm = (answers: Answers, asked: readonly AnswerName[]): AnswersForm =>
  useSchemaForm(answersFormSchema(asked, useToday()), answers);

/** A problem can rest on another answer, as a target's does on the height, so those showing are checked again. */
export function recheckProblems(form: AnswersForm): void {
  const names = Object.keys(form.getValues()) as AnswerName[];
  const showing = names.filter((name) => form.getFieldState(name).invalid);
  if (showing.length > 0) void form.trigger(showing);
}

/** Unlike a submit, this leaves the other fields quiet until they too have been left. */
export async function checkAnswers(form: AnswersForm, asked: AnswerName[]): Promise<boolean> {
  if (await form.trigger(asked, { shouldFocus: true })) return true;
  for (const name of asked.filter((each) => form.getFieldState(each).invalid)) {
    form.setValue(name, form.getValues(name), { shouldTouch: true });
  }
  return false;
}
