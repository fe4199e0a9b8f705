import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { QuoteOverview } from '@/services/quotes/QuoteRequest';

/**
 * Renders a `Banner` for an `outdated` or `suspended` consent, for `isWithdrawalPending` or for
 * `wasErasedRemotely`.
 */
export function ConsentNotice({
  consent,
  isWithdrawalPending,
  wasErasedRemotely,
}: QuoteOverview): ReactElement | null {
  const { t } = useTranslation();
  const status = consent?.status ?? 'none';

  if (status === 'outdated' || status === 'suspended') {
    return <Banner message={t(`quotes.notice.${status}`)} />;
  }
  if (status === 'none' && isWithdrawalPending) {
    return (
      <Banner icon='time' message={t('quotes.notice.withdrawalPending')} />
    );
  }
  if (!wasErasedRemotely) return null;
  return (
    <Banner
      tone='primary'
      icon='information-circle'
      message={t('quotes.notice.erased')}
    />
  );
}
