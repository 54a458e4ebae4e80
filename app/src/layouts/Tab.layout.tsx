import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/Icon';
import { SyncSign } from '@/components/SyncSign';
import { COLUMN, ScrollColumn } from './Column.layout';

interface TabLayoutProps {
  title: string;
  children: ReactNode;
  /** False where the screen brings its own list. */
  scroll?: boolean;
}

/** A tab's screen: the header slab above its cards. */
export function TabLayout({ title, children, scroll = true }: TabLayoutProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View role="main" className="flex-1 bg-background">
      <View className="rounded-b-3xl bg-surface" style={{ paddingTop: useSafeAreaInsets().top }}>
        <View className={cn(COLUMN, 'min-h-19 flex-row items-center gap-3 py-2 pr-4 pl-5')}>
          <View className="flex-1">
            {/* Already large: doubled, one word would not fit beside the avatar. */}
            <Copy variant="title" maxFontSizeMultiplier={1.5} className="web:text-[min(1.875rem,45px)]">
              {title}
            </Copy>
            <SyncSign />
          </View>
          <IconButton
            icon={User}
            color="muted"
            label={t('account.menu')}
            className="bg-default"
            onPress={() => navigation.navigate('AccountMenu')}
          />
        </View>
      </View>
      {scroll ? (
        <ScrollColumn>{children}</ScrollColumn>
      ) : (
        <View className={cn(COLUMN, 'flex-1')}>{children}</View>
      )}
    </View>
  );
}
