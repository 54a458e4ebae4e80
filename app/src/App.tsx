import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { Fragment, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONTS } from '@/assets/fonts';
import { ConfirmHost } from '@/components/confirm';
import { CrashBoundary } from '@/components/CrashBoundary';
import { NoticeHost } from '@/components/Notice';
import { PaletteProvider } from '@/contexts/Palette.context';
import { useObservable } from '@/hooks/useObservable';
import { session } from '@/lib/account/session';
import { currentWorkspace } from '@/lib/account/workspace';
import { runScreenClock } from '@/lib/clock';
import { watchConnectivity } from '@/lib/connectivity';
import { storeTakenOver } from '@/lib/store/userStores';
import { SignedInApp } from '@/navigation/SignedInApp';
import { OtherTabScreen } from '@/screens/account/OtherTab.screen';
import { SignInFlow } from '@/screens/onboarding/SignInFlow';
import { serverUrl } from '@/services/serverUrl';

const HERO_UI = { toast: false, devInfo: { stylingPrinciples: false } };

function SessionGate(): ReactNode {
  // A build without a usable address says so at once, on the crash screen.
  serverUrl();
  const account = useObservable(session);
  if (useObservable(storeTakenOver)) return <OtherTabScreen />;
  return (
    <Fragment key={account?.token}>
      {account ? <SignedInApp account={account} /> : <SignInFlow />}
      <NoticeHost />
    </Fragment>
  );
}

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // The store opens while the fonts load. A failure shows when the account's screens ask for it again.
  useEffect(() => void currentWorkspace().catch(() => {}), []);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => runScreenClock(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteProvider>
            <HeroUINativeProvider config={HERO_UI}>
              <View className="flex-1 bg-background">
                <CrashBoundary>{(fontsLoaded || fontError) && <SessionGate />}</CrashBoundary>
              </View>
              <ConfirmHost />
            </HeroUINativeProvider>
          </PaletteProvider>
          <StatusBar style="auto" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
