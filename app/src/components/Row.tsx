import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from './Copy';
import { Icon, IconDisc } from './Icon';
import { Tap } from './Tap';

interface RowProps {
  title: string;
  overline?: string;
  detail?: string;
  icon?: LucideIcon;
  onPress?: () => unknown;
  /** At the end, outside the part that `onPress` covers, so it may be a button. A chevron by default. */
  end?: ReactNode;
  testID?: string;
}

/** One line of a list, usually inside a Panel. */
export function Row({ title, overline, detail, icon, onPress, end, testID }: RowProps): ReactNode {
  const props = {
    className: 'min-h-11 flex-1 flex-row items-center gap-3',
    children: (
      <>
        {/* Large text takes the whole width, under the icon. */}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {icon && <IconDisc icon={icon} />}
          <View className="shrink grow basis-[5.5rem]">
            {overline ? <Copy variant="overline">{overline}</Copy> : null}
            <Copy variant="strong">{title}</Copy>
            {detail ? <Copy variant="caption">{detail}</Copy> : null}
          </View>
        </View>
        {onPress && !end && <Icon icon={ChevronRight} color="muted" />}
      </>
    ),
  };
  return (
    <View className="flex-row items-center gap-3" testID={testID}>
      {onPress ? <Tap onPress={onPress} {...props} /> : <View {...props} />}
      {end}
    </View>
  );
}
