import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/Icon';
import { useEarlierNoticeHidden } from '@/components/Notice';
import { OnSurfaceContext } from '@/components/Panel';
import { COLUMN } from './Column.layout';
import { useFormScrolling } from './keyboardScrolling';

const HANDLE_HEIGHT = 16;
const OPENING = { duration: 200 };

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stays in view above the keyboard: the place for Save. */
  footer?: ReactNode;
  /** Holds unsaved input, so a swipe must not close it. Pair it with `useLeaveGuard`. */
  dirty?: boolean;
}

// The library's own handle and background announce themselves as sliders.
const Handle = (): ReactNode => (
  <View className="items-center justify-end" style={{ height: HANDLE_HEIGHT }}>
    <View className="h-1 w-9 rounded-full bg-separator" />
  </View>
);

const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={style} className="pointer-events-none rounded-t-4xl bg-surface" />
);

function SheetFrame({
  title,
  children,
  footer,
  dirty,
  onClose,
}: SheetProps & { onClose: () => void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [hostHeight, setHostHeight] = useState(0);
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const scrolling = useFormScrolling(scroll, content);
  useEarlierNoticeHidden();

  return (
    <OnSurfaceContext value>
      <View
        className="flex-1 bg-backdrop"
        onAccessibilityEscape={onClose}
        style={{ paddingTop: top + HANDLE_HEIGHT }}
      >
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
          <View className={cn(COLUMN, 'flex-1')}>
            <View
              className="flex-1"
              testID="sheet-host"
              onLayout={({ nativeEvent }) => setHostHeight(nativeEvent.layout.height)}
            >
              <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={onClose} />
              <BottomSheet
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                // The library ignores a move to the very top, which would leave a tall sheet behind the keyboard.
                maxDynamicContentSize={hostHeight > 1 ? hostHeight - 1 : undefined}
                animationConfigs={OPENING}
                enablePanDownToClose={!dirty}
                onClose={onClose}
                handleComponent={Handle}
                backgroundComponent={Background}
              >
                <BottomSheetScrollView ref={scroll} {...scrolling}>
                  <View ref={content} className="gap-4 px-4 pb-2">
                    <View className="-mb-1 flex-row items-center gap-2 pl-1">
                      <Copy variant="heading" className="flex-1 font-bold text-xl">
                        {title}
                      </Copy>
                      <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
                    </View>
                    {children}
                  </View>
                </BottomSheetScrollView>
              </BottomSheet>
            </View>
            <View
              className="gap-2 bg-surface px-4 pt-2"
              style={{ paddingBottom: bottom + (footer ? 16 : 4) }}
            >
              {footer}
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
    </OnSurfaceContext>
  );
}

/** A sheet that is a route, so that any screen or notification can open it. */
export function SheetLayout(props: SheetProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View role="dialog" aria-modal aria-label={props.title} className="flex-1">
      <SheetFrame {...props} onClose={() => navigation.isFocused() && navigation.goBack()} />
    </View>
  );
}

/** A sheet that a component opens for itself, by rendering it. */
export function PopupSheet(props: SheetProps & { onClose: () => void }): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SheetFrame {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}
