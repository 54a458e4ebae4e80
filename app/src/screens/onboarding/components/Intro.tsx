import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Copy } from '@/components/Copy';

const DRAWING_SHARE = 0.19;
/** What the drawing, the words and a field need between the status bar and the keyboard. */
const ROOM_FOR_ALL = 500;

interface IntroProps extends Pick<ViewProps, 'onLayout'> {
  drawing?: ReactNode;
  title: string;
  text: string;
}

/** The top of a step. Its drawing gives way when the keyboard needs the room. */
export function Intro({ drawing, title, text, onLayout }: IntroProps): ReactNode {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <View className="gap-1 pb-1" onLayout={onLayout}>
      {drawing && height - keyboardHeight >= ROOM_FOR_ALL ? (
        <View className="mb-2" style={{ height: height * DRAWING_SHARE }}>
          {drawing}
        </View>
      ) : null}
      <Copy variant="title" className="text-[1.75rem]">
        {title}
      </Copy>
      <Copy tone="muted">{text}</Copy>
    </View>
  );
}
