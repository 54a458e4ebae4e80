import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Copy } from '@/components/Copy';

const DRAWING_SHARE = 0.19;
/** What the drawing, the words and a field need between the status bar and the keyboard. */
const ROOM_FOR_ALL = 500;

interface IntroProps extends Pick<ViewProps, 'onLayout'> {
  drawing?: ReactNode;
  /** Puts the drawing beside the words, for a step that needs the height. */
  compact?: boolean;
  title: string;
  text: string;
}

/** The top of a step. Its drawing gives way when the keyboard needs the room. */
export function Intro({ drawing, compact, title, text, onLayout }: IntroProps): ReactNode {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const words = (
    <>
      <Copy variant="title" className="text-[1.75rem]">
        {title}
      </Copy>
      <Copy tone="muted">{text}</Copy>
    </>
  );
  if (compact) {
    return (
      <View className="flex-row flex-wrap-reverse items-center" onLayout={onLayout}>
        <View className="shrink grow basis-[10.5rem] gap-1">{words}</View>
        <View className="h-20 grow basis-30">{drawing}</View>
      </View>
    );
  }
  return (
    <View className="gap-1 pb-1" onLayout={onLayout}>
      {drawing && height - keyboardHeight >= ROOM_FOR_ALL ? (
        <View className="mb-2" style={{ height: height * DRAWING_SHARE }}>
          {drawing}
        </View>
      ) : null}
      {words}
    </View>
  );
}
