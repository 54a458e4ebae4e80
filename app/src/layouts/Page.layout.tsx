import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/Icon';
import { COLUMN, ScrollColumn } from './Column.layout';

interface FullScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays in view above the keyboard: the place for Save. */
  footer?: ReactNode;
  /** False where the screen brings its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A whole screen that keeps clear of the status bar, the home bar and the keyboard. */
export function FullScreenLayout({
  header,
  children,
  footer,
  scroll = true,
  scrollRef,
}: FullScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-background">
      {/* The keyboard covers the home bar's inset, so that much of it needs no room. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
          {header && <View className={COLUMN}>{header}</View>}
          {scroll ? (
            <ScrollColumn ref={scrollRef} className="pt-2">
              {children}
            </ScrollColumn>
          ) : (
            <View className={cn(COLUMN, 'flex-1')}>{children}</View>
          )}
          {footer && <View className={cn(COLUMN, 'gap-3 px-4 pt-2 pb-4')}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageHeaderProps {
  title?: string;
  /** 1 for a title that may be cut short, such as a person's name. */
  titleLines?: number;
  /** At the end of the header. */
  action?: ReactNode;
  onBack: () => void;
}

export function PageHeader({ title, titleLines = 3, action, onBack }: PageHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2 pt-1">
      <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={onBack} />
      {title ? (
        <Copy variant="heading" numberOfLines={titleLines} className="min-w-0 flex-1 font-bold text-xl">
          {title}
        </Copy>
      ) : null}
      {action}
    </View>
  );
}

type PageLayoutProps = Omit<FullScreenProps, 'header'> & Partial<PageHeaderProps> & { title: string };

/** A screen above the tabs, with a way back. */
export function PageLayout({ title, titleLines, action, onBack, ...screen }: PageLayoutProps): ReactNode {
  const navigation = useNavigation();
  const header = (
    <PageHeader title={title} titleLines={titleLines} action={action} onBack={onBack ?? navigation.goBack} />
  );
  return <FullScreenLayout header={header} {...screen} />;
}
