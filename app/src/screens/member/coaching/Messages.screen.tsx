import { t } from 'i18next';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Conversation } from '@/components/coaching/Conversation';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { useWorkspace } from '@/contexts/Workspace.context';

export function MessagesScreen(): ReactNode {
  return (
    <Conversation
      threadId={useWorkspace().account.userId}
      title={t('messages.title')}
      composerLabel={t('messages.write')}
      top={
        <Copy variant="caption" className="border-border border-b px-4 pb-2 text-center">
          {t('messages.notForEmergencies')}
        </Copy>
      }
      empty={
        <EmptyState icon={MessageCircle} title={t('messages.emptyTitle')} message={t('messages.emptyHelp')} />
      }
    />
  );
}
