import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useObservable } from '@/hooks/useObservable';
import { COLUMN } from '@/layouts/Column.layout';
import { observable } from '@/lib/observable';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

const SHOWN_MS = 6000;

/** Above the tab slab, or a screen's Save button. */
const CLEARANCE = 84;

interface NoticeOptions {
  failure?: boolean;
  action?: { label: string; onPress: () => void };
}

const notice = observable<(NoticeOptions & { text: string }) | undefined>(undefined);

const hide = (): void => notice.set(undefined);

/** Shows a toast, in place of the one before. */
export const showNotice = (text: string, options?: NoticeOptions): void => notice.set({ text, ...options });

/** For a sheet or an editor, whose own controls lie where the toast does. A failure stays to be read. */
export function useEarlierNoticeHidden(): void {
  useEffect(() => {
    if (!notice.get()?.failure) hide();
  }, []);
}

// iOS presents a sheet above the app's own views.
const AboveSheets = ({ children }: { children: ReactNode }): ReactNode =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>
  ) : (
    children
  );

/** HeroUI's own toast draws its content twice to measure it, which gives a screen reader two Undo buttons. */
export function NoticeHost(): ReactNode {
  // What was saved shows first.
  const shown = useDeferredValue(useObservable(notice));
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  // One user's Undo must not be offered to the next.
  useEffect(() => hide, []);

  if (!shown) return null;
  const { text, failure, action } = shown;
  return (
    <AboveSheets>
      <View testID="notice" className="absolute inset-x-3" style={{ bottom: bottom + CLEARANCE }}>
        <View
          role={failure ? 'alert' : 'status'}
          className={cn(
            COLUMN,
            'min-h-14 flex-row items-center gap-3 rounded-3xl border border-separator bg-default py-1.5 pr-2 pl-4',
          )}
        >
          <Icon icon={failure ? CircleAlert : CircleCheck} color={failure ? 'alert' : 'good'} />
          <Copy variant="label" className="flex-1">
            {text}
          </Copy>
          {action && (
            <PillButton
              variant="link"
              label={action.label}
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          )}
        </View>
      </View>
    </AboveSheets>
  );
}
