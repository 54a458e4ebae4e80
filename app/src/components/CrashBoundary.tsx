import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { CenteredLayout } from '@/layouts/Centered.layout';
import { Copy } from './Copy';
import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';

export class CrashBoundary extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <CenteredLayout>
        <EmptyState icon={TriangleAlert} title={t('common.crashTitle')} message={t('common.crashMessage')}>
          <PillButton label={t('common.retry')} onPress={() => this.setState({ error: undefined })} />
          <Copy variant="caption" className="text-center" selectable>
            {this.state.error.message}
          </Copy>
        </EmptyState>
      </CenteredLayout>
    );
  }
}
