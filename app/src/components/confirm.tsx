import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import type { Question } from './confirm.types';

/** Asks before something that cannot be undone. */
export const askToConfirm = ({ title, message, confirmLabel, cancelLabel }: Question): Promise<boolean> =>
  new Promise((answer) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );

/** The system draws the question. */
export const ConfirmHost = (): ReactNode => null;
