import { cn } from 'heroui-native/utils';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/contexts/Palette.context';
import { Copy } from '../Copy';
import { afterPress } from './afterPress';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './FieldFrame';
import { selectAll, SYSTEM_SELECTS_ON_FOCUS } from './selectAll';

export interface TextBoxProps extends FieldFrameProps, Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  unit?: string;
  /** For the one figure that a sheet is about. */
  large?: boolean;
  /** Marks the box alone, where several share one message. */
  invalid?: boolean;
  start?: ReactNode;
  end?: ReactNode;
}

export function TextBox({
  ref,
  label,
  hideLabel,
  hint,
  error,
  className,
  unit,
  large,
  invalid = Boolean(error),
  start,
  end,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...input
}: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput, []);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, className }}>
      <View className={cn(useFieldBox(), focused && 'border-line', invalid && 'border-alert')}>
        {start}
        <TextInput
          ref={field}
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error ?? unit}
          placeholderTextColor={palette.muted}
          className={cn(
            'min-h-11 min-w-0 flex-1 py-2 text-foreground',
            large ? 'font-bold text-[1.875rem]' : 'font-normal text-[1rem]',
          )}
          selectTextOnFocus={selectTextOnFocus && SYSTEM_SELECTS_ON_FOCUS}
          onFocus={(event) => {
            setFocused(true);
            // In a browser, `autoFocus` comes before the ref is set.
            if (selectTextOnFocus) selectAll(field.current ?? (event.target as TextInput), input.value ?? '');
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? <Copy tone="muted">{unit}</Copy> : null}
        {end}
      </View>
    </FieldFrame>
  );
}

export interface FormBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** A TextBox in a react-hook-form form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output, string> & TextBoxProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={() => afterPress(onBlur)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Holds the text as typed; `numberInput` reads it. */
export function FormNumber<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output, string> & TextBoxProps,
): ReactNode {
  return <FormText inputMode="decimal" selectTextOnFocus autoComplete="off" {...props} />;
}
