import { useEffect, type ReactNode } from 'react';

import { CrashView } from '@/components/feedback/CrashBoundary';
import { useLaunch } from '@/hooks/common/useLaunch';

interface Props {
  onReady?: () => void;
  children: ReactNode;
}

/** Defers rendering `children` until the fonts and the stored session are loaded. */
export function LaunchGate({ onReady, children }: Props): ReactNode {
  const { status, retry } = useLaunch();
  const isLoading = status === 'loading';
  useEffect(() => {
    if (!isLoading) onReady?.();
  }, [isLoading, onReady]);

  if (isLoading) return null;
  return status === 'failed' ? <CrashView onRetry={retry} /> : children;
}
