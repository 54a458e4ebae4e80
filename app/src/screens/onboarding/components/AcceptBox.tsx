import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { momentNow } from '@/lib/clock';

/** Ticking it records when the disclaimer was accepted. */
export function AcceptBox({ form }: AnswersFormProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'disclaimerAcceptedAt' });
  const accepted = field.value !== null;
  return (
    <FieldFrame hideLabel label={t('disclaimer.accept')} error={fieldState.error?.message}>
      <Tap
        role="checkbox"
        aria-checked={accepted}
        onPress={() => field.onChange(accepted ? null : momentNow())}
        className={cn(
          'flex-row items-center gap-3 rounded-2xl p-3',
          accepted ? 'bg-accent-tint' : 'bg-default',
        )}
      >
        <View
          className={cn(
            'size-6 items-center justify-center rounded-lg border-2 border-muted',
            accepted && 'border-accent bg-accent',
            fieldState.invalid && 'border-alert',
          )}
        >
          {accepted && <Icon icon={Check} color="accent-foreground" size={16} />}
        </View>
        <Copy variant="label" className="flex-1">
          {t('disclaimer.accept')}
        </Copy>
      </Tap>
    </FieldFrame>
  );
}
