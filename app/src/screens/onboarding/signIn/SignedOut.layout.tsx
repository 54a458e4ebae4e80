import type { ComponentProps, ReactNode } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { FullScreenLayout, PageHeader } from '@/layouts/Page.layout';

type SignedOutLayoutProps = ComponentProps<typeof FullScreenLayout> & { title?: string; onBack: () => void };

/** A page outside the navigator, whose arrow and Android's back button do the same. */
export function SignedOutLayout({ title, onBack, ...screen }: SignedOutLayoutProps): ReactNode {
  useBackButton(onBack);
  return <FullScreenLayout header={<PageHeader title={title} onBack={onBack} />} {...screen} />;
}
