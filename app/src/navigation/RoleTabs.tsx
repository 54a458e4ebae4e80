import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useThread } from '@/hooks/useThread';
import { useInbox } from '@/screens/coach/inbox/hooks/useInbox';
import { InboxScreen } from '@/screens/coach/inbox/Inbox.screen';
import { SlotsScreen } from '@/screens/coach/slots/Slots.screen';
import { CoachScreen } from '@/screens/member/coaching/Coach.screen';
import { GlucoseScreen } from '@/screens/member/glucose/Glucose.screen';
import { HealthScreen } from '@/screens/member/health/Health.screen';
import { MealsScreen } from '@/screens/member/meals/Meals.screen';
import { TodayScreen } from '@/screens/member/today/Today.screen';
import type { TabParams } from './params';
import { TabScene } from './TabScene';
import { TabSlab } from './TabSlab';

const Tabs = createBottomTabNavigator<TabParams>();

const FRAME = {
  tabBar: (props: BottomTabBarProps): ReactNode => <TabSlab {...props} />,
  screenLayout: ({ route, children }: { route: { name: string }; children: ReactNode }): ReactElement => (
    <TabScene name={route.name}>{children}</TabScene>
  ),
  screenOptions: { headerShown: false, freezeOnBlur: true },
};

export function MemberTabs(): ReactNode {
  const { unread } = useThread(useWorkspace().account.userId);
  return (
    <Tabs.Navigator {...FRAME}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Meals" getComponent={() => MealsScreen} />
      <Tabs.Screen name="Glucose" getComponent={() => GlucoseScreen} />
      <Tabs.Screen name="Health" getComponent={() => HealthScreen} />
      <Tabs.Screen name="Coach" getComponent={() => CoachScreen} options={{ tabBarBadge: unread }} />
    </Tabs.Navigator>
  );
}

export function CoachTabs(): ReactNode {
  const unread = useInbox().data?.unread;
  return (
    <Tabs.Navigator {...FRAME}>
      <Tabs.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unread }} />
      <Tabs.Screen name="Slots" getComponent={() => SlotsScreen} />
    </Tabs.Navigator>
  );
}
