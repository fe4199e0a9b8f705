import { isOptedIn } from '@/services/quotes/QuoteRequest';

import { useQuoteOverview } from './useQuoteOverview';

interface QuoteSetting {
  status:
    | 'unknown'
    | 'none'
    | 'noneUnconfirmed'
    | 'granted'
    | 'grantedUnconfirmed'
    | 'outdated'
    | 'suspended'
    | 'withdrawalPending';
  /** `isOn` is null while `status` is `unknown`. */
  isOn: boolean | null;
}

export function useQuoteSetting(): QuoteSetting {
  const { overview, isConfirmed, loadError } = useQuoteOverview('consent');
  const consent = overview?.consent ?? null;

  if (consent?.status === 'granted' && loadError)
    return { status: 'grantedUnconfirmed', isOn: true };
  if (consent && isOptedIn(consent))
    return { status: consent.status, isOn: true };
  if (overview?.isWithdrawalPending) {
    return { status: 'withdrawalPending', isOn: false };
  }
  if (!consent) return { status: 'unknown', isOn: null };
  return { status: isConfirmed ? 'none' : 'noneUnconfirmed', isOn: false };
}
