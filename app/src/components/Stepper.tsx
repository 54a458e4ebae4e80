import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from './Copy';
import { IconButton } from './Icon';
import { Tap } from './Tap';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface StepperProps {
  label: string;
  previous: Step;
  next: Step;
  /** Makes the label a button. */
  choose?: Step;
}

/** A period's name between two arrows. */
export function Stepper({ label, previous, next, choose }: StepperProps): ReactNode {
  const name = (
    <Copy variant="strong" className="shrink text-center">
      {label}
    </Copy>
  );
  return (
    <View className="-my-1 flex-row items-center justify-between">
      <IconButton icon={ChevronLeft} {...previous} />
      {choose ? (
        <Tap aria-label={choose.label} onPress={choose.onPress} className="shrink justify-center px-3">
          {name}
        </Tap>
      ) : (
        name
      )}
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
