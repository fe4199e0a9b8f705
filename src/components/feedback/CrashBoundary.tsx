import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/ui';

export function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      tone='high'
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Renders `CrashView` when a descendant throws during rendering. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
