import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useRef, useSyncExternalStore, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { useMessenger } from '@/contexts/Messenger.context';
import { useObservable } from '@/hooks/useObservable';
import { useThread } from '@/hooks/useThread';
import { ScrollColumn } from '@/layouts/Column.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { Banner } from '../Banner';
import { MessageBox } from './MessageBox';
import { MessageList, type Line } from './MessageList';

const subscribeToForeground = (listener: () => void): (() => void) => focusManager.subscribe(listener);

interface ConversationProps {
  threadId: string;
  title: string;
  composerLabel: string;
  /** Stays in view above the messages. */
  top: ReactNode;
  empty: ReactNode;
}

/** A thread's page, for either side. Messages count as read only while it is in front. */
export function Conversation({ threadId, title, composerLabel, top, empty }: ConversationProps): ReactNode {
  const { courier, isDown } = useMessenger();
  const isOffline = useObservable(isDown);
  const thread = useThread(threadId);
  const list = useRef<FlatList<Line>>(null);
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isInFront = useIsFocused() && isForeground;
  useEffect(() => {
    // If this cannot be stored, they stay unread.
    if (isInFront && thread.unread > 0) courier.markSeen(threadId).catch(() => {});
  }, [isInFront, thread, courier, threadId]);

  const isWaiting = thread.queued.some(({ refusal }) => !refusal);
  const footer = (
    <>
      {isOffline && <Banner icon={CloudOff} text={t(isWaiting ? 'messages.willSend' : 'messages.offline')} />}
      <MessageBox
        threadId={threadId}
        label={composerLabel}
        onSent={() => list.current?.scrollToOffset({ offset: 0 })}
      />
    </>
  );
  return (
    <PageLayout title={title} titleLines={1} scroll={false} footer={footer}>
      {top}
      {thread.messages.length + thread.queued.length > 0 ? (
        <MessageList ref={list} thread={thread} />
      ) : (
        <ScrollColumn className="justify-center">{empty}</ScrollColumn>
      )}
    </PageLayout>
  );
}
