import type { TextInputProps } from 'react-native';
import type { AnswersForm } from '@/hooks/useAnswersForm';
import type { AnswerName } from '@/lib/profile/answers';

/** The keyboard's Next key goes on to that field, with the keyboard staying up. */
export const nextKey = (form: AnswersForm, name: AnswerName): TextInputProps => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});

export const lastKey = (onDone?: () => unknown): TextInputProps => ({
  enterKeyHint: onDone ? 'next' : 'done',
  onSubmitEditing: () => onDone?.(),
});
