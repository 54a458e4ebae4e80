import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { COLUMN } from '@/layouts/Column.layout';
import type { TabParams } from './params';

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Today: House,
  Meals: Utensils,
  Glucose: Activity,
  Health: HeartPulse,
  Coach: MessageCircle,
  Inbox,
  Slots: CalendarDays,
};

export function TabSlab({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="navigation" className="bg-background">
      <View className="rounded-t-3xl bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" className={cn(COLUMN, 'flex-row px-2')}>
          {state.routes.map(({ key, name }, index) => {
            const tab = name as keyof TabParams;
            const selected = index === state.index;
            const unread = Number(descriptors[key]?.options.tabBarBadge ?? 0);
            const label = t(`tabs.${tab}`);
            return (
              <Tap
                key={key}
                role="tab"
                aria-selected={selected}
                aria-label={unread > 0 ? t('tabs.unread', { tab: label, count: unread }) : label}
                onPress={() => navigation.navigate(name)}
                className="flex-1 items-center gap-1 py-3"
              >
                <Icon icon={ICONS[tab]} size={24} color={selected ? 'foreground' : 'muted'} />
                {/* Five labels cannot grow and still fit, so like the system's own tab bars they keep their size. */}
                <Copy
                  allowFontScaling={false}
                  tone={selected ? 'plain' : 'muted'}
                  className="font-medium text-[12px] leading-[16px]"
                >
                  {label}
                </Copy>
                {unread > 0 && (
                  <View className="absolute top-1.5 left-1/2 ml-1 min-w-4.5 items-center rounded-full bg-danger px-1">
                    <Copy
                      allowFontScaling={false}
                      tone="onAccent"
                      className="font-semibold text-[12px] leading-[18px]"
                    >
                      {unread}
                    </Copy>
                  </View>
                )}
              </Tap>
            );
          })}
        </View>
      </View>
    </View>
  );
}
