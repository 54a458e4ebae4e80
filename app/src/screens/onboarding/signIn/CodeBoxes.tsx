import { codeAfterEdit } from '@metabolic/core/profile/phoneNumber';
import { CODE_LENGTH } from '@metabolic/core/schemas/account';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { Copy } from '@/components/Copy';
import { FieldFrame } from '@/components/fields/FieldFrame';

interface CodeBoxesProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One unseen input lies over the boxes, so that pasting and autofill work as in any field. */
export function CodeBoxes({ code, error, onChange }: CodeBoxesProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame hideLabel label={t('signIn.code')} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              className={cn(
                'min-h-15 flex-1 items-center justify-center rounded-2xl border-2 border-transparent bg-surface',
                error && 'border-alert',
                focused && place === Math.min(code.length, CODE_LENGTH - 1) && 'border-line',
              )}
            >
              <Copy className="font-semibold text-2xl">{code[place] ?? ' '}</Copy>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('signIn.code')}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          // iOS sends no touches to a view that is fully transparent.
          className="absolute inset-0 text-[1rem] text-transparent opacity-2"
          value={code}
          onChangeText={(text) => onChange(codeAfterEdit(code, text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </FieldFrame>
  );
}
