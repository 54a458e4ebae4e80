import { MAX_TEXT_LENGTH } from '@metabolic/core/schemas/limits';
import { t } from 'i18next';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMessenger } from '@/contexts/Messenger.context';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { textInput } from '@/lib/forms/inputs';
import { FieldProblem } from '../fields/FieldFrame';
import { TextBox } from '../fields/TextBox';
import { IconButton } from '../Icon';

const MOST_HEIGHT = 140;

interface MessageBoxProps {
  threadId: string;
  label: string;
  onSent: () => void;
}

export function MessageBox({ threadId, label, onSent }: MessageBoxProps): ReactNode {
  const { courier } = useMessenger();
  const [typed, setTyped] = useState('');
  const [saveFailed, setSaveFailed] = useState(false);
  const { data: text, error } = textInput(MAX_TEXT_LENGTH).safeParse(typed);
  const problem = error?.issues[0]?.message ?? (saveFailed ? t('common.saveFailed') : undefined);
  useLeaveGuard(typed.trim() !== '');

  async function send(): Promise<void> {
    if (!text) return;
    try {
      await courier.queue(threadId, text);
      // Whatever was typed while it was being stored stays.
      setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
      setSaveFailed(false);
      onSent();
    } catch {
      setSaveFailed(true);
    }
  }

  return (
    <View className="gap-1.5">
      {problem ? <FieldProblem message={problem} /> : null}
      <View className="flex-row items-end gap-2">
        <TextBox
          hideLabel
          multiline
          label={label}
          placeholder={label}
          className="flex-1"
          style={{ maxHeight: MOST_HEIGHT }}
          value={typed}
          onChangeText={setTyped}
        />
        <IconButton
          icon={ArrowUp}
          color="accent-foreground"
          label={t('messages.send')}
          className="size-12 bg-accent"
          disabled={!text}
          onPress={send}
        />
      </View>
    </View>
  );
}
