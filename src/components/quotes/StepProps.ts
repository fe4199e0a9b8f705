import type { QuotesScreenState } from '@/hooks/quotes/useQuotesScreen';
import type {
  QuoteConsent,
  QuoteOverview,
} from '@/services/quotes/QuoteRequest';

export interface StepProps {
  overview: QuoteOverview;
  consent: QuoteConsent;
  screen: QuotesScreenState;
}
