import { Spinner } from 'heroui-native/spinner';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from './Copy';
import { IconDisc } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 p-4">
      <IconDisc icon={icon} className="mb-1 size-12" />
      <Copy variant="heading" className="text-center">
        {title}
      </Copy>
      {message ? (
        <Copy tone="muted" className="text-center text-sm">
          {message}
        </Copy>
      ) : null}
      {children && <View className="mt-2 gap-3 self-stretch">{children}</View>}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="items-center p-8">
      <View aria-hidden>
        <Spinner />
      </View>
    </View>
  );
}
