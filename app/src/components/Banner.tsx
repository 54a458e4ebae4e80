import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { TINTS, type Tint } from './Tag';

interface BannerProps {
  text: string;
  tone?: Tint;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
}

/** Something to know about the screen as it stands: offline, stale, denied, failed. */
export function Banner({ text, tone = 'muted', icon = Info, action }: BannerProps): ReactNode {
  useAnnouncement(tone === 'alert' ? text : undefined);
  return (
    <View
      role={tone === 'alert' ? 'alert' : 'status'}
      className={cn('flex-row gap-3 rounded-2xl p-3', TINTS[tone])}
    >
      <Icon icon={icon} color={tone === 'accent' ? 'accent-text' : tone} />
      <View className="flex-1 items-start">
        <Copy className="text-sm">{text}</Copy>
        {action && <PillButton variant="link" className="-mb-2 -ml-3" {...action} />}
      </View>
    </View>
  );
}
