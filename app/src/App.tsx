import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONTS } from '@/assets/fonts';
import { ConfirmHost } from '@/components/confirm';
import { CrashBoundary } from '@/components/CrashBoundary';
import { NoticeProvider } from '@/components/Notice';
import { PaletteProvider } from '@/contexts/Palette.context';
import { useObservable } from '@/hooks/useObservable';
import { session } from '@/lib/account/session';
import { runScreenClock } from '@/lib/clock';
import { watchConnectivity } from '@/lib/connectivity';
import { storeTakenOver } from '@/lib/store/userStores';
import { SignedInApp } from '@/navigation/SignedInApp';
import { OtherTabScreen } from '@/screens/account/OtherTab.screen';
import { SignInFlow } from '@/screens/onboarding/SignInFlow';

/** Toasts sit above the tab slab and a screen's Save button. */
const TOAST_CLEARANCE = 84;

function SessionGate(): ReactNode {
  const account = useObservable(session);
  if (useObservable(storeTakenOver)) return <OtherTabScreen />;
  return account ? <SignedInApp key={account.token} account={account} /> : <SignInFlow />;
}

function Themed({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const config = useMemo(
    () => ({
      toast: { insets: { bottom: bottom + TOAST_CLEARANCE } },
      devInfo: { stylingPrinciples: false },
    }),
    [bottom],
  );
  return (
    <PaletteProvider>
      <HeroUINativeProvider config={config}>
        <NoticeProvider>
          <View className="flex-1 bg-background">{children}</View>
          <ConfirmHost />
        </NoticeProvider>
      </HeroUINativeProvider>
    </PaletteProvider>
  );
}

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => runScreenClock(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Themed>
            <CrashBoundary>{(fontsLoaded || fontError) && <SessionGate />}</CrashBoundary>
          </Themed>
          <StatusBar style="auto" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
