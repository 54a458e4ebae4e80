import type { Role } from '@metabolic/core/schemas/account';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/CrashBoundary';
import { MessengerProvider } from '@/contexts/Messenger.context';
import { usePalette } from '@/contexts/Palette.context';
import { navigationRef } from '@/lib/navigationRef';
import { accountRoutes } from '@/screens/account/routes';
import { coachRoutes } from '@/screens/coach/routes';
import { coachingRoutes } from '@/screens/member/coaching/routes';
import { devicesRoutes } from '@/screens/member/devices/routes';
import { foodsRoutes } from '@/screens/member/foods/routes';
import { glucoseRoutes } from '@/screens/member/glucose/routes';
import { healthRoutes } from '@/screens/member/health/routes';
import { insightsRoutes } from '@/screens/member/insights/routes';
import { mealsRoutes } from '@/screens/member/meals/routes';
import { profileRoutes } from '@/screens/member/profile/routes';
import type { FeatureRoutes, RouteParams } from './params';
import { CoachTabs, MemberTabs } from './RoleTabs';
import { Stack } from './Stack';

const FEATURES: Record<Role, FeatureRoutes[]> = {
  member: [
    accountRoutes,
    profileRoutes,
    foodsRoutes,
    mealsRoutes,
    glucoseRoutes,
    devicesRoutes,
    insightsRoutes,
    healthRoutes,
    coachingRoutes,
  ],
  coach: [accountRoutes, coachRoutes],
};

// From iOS 26 a swipe anywhere would go back, and so would a finger that follows a chart.
const PAGE_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

const screensOf = (role: Role, group: keyof FeatureRoutes): ReactNode =>
  FEATURES[role]
    .flatMap((feature) => Object.entries(feature[group] ?? {}))
    .map(([name, getComponent]) => (
      <Stack.Screen key={name} name={name as keyof RouteParams} getComponent={getComponent as never} />
    ));

export function RoleNavigator({ role }: { role: Role }): ReactNode {
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <CrashBoundary>
      <MessengerProvider>
        <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={PAGE_OPTIONS}>
            <Stack.Screen name="Tabs" component={role === 'coach' ? CoachTabs : MemberTabs} />
            {screensOf(role, 'pages')}
            <Stack.Group screenOptions={SHEET_OPTIONS}>{screensOf(role, 'sheets')}</Stack.Group>
          </Stack.Navigator>
        </NavigationContainer>
      </MessengerProvider>
    </CrashBoundary>
  );
}
