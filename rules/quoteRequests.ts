import { getCalendarDate } from './calendarDates';
import { isWithinRetryWindow } from './quotes';

export interface QuoteForm {
  postcode: string;
  vehicleYear: number;
  vehicleMake: string;
  vehicleModel: string;
  birthDate: string;
}

/** `totalDistanceKm` and `removedTripCount` are null in a request made under text revision 1. */
export interface QuoteFigures {
  avgScore: number;
  tripCount: number;
  totalDistanceKm: number | null;
  removedTripCount: number | null;
}

interface SentRequest extends QuoteForm, QuoteFigures {
  createdAt: string;
  quotes: { expiresAt: string }[];
  submissions: { insurerId: string }[];
}

export function pickForm(source: QuoteForm): QuoteForm {
  const { postcode, vehicleYear, vehicleMake, vehicleModel, birthDate } =
    source;
  return { postcode, vehicleYear, vehicleMake, vehicleModel, birthDate };
}

export function pickFigures(source: QuoteFigures): QuoteFigures {
  const { avgScore, tripCount, totalDistanceKm, removedTripCount } = source;
  return { avgScore, tripCount, totalDistanceKm, removedTripCount };
}

export function hasSameForm(first: QuoteForm, second: QuoteForm): boolean {
  return JSON.stringify(pickForm(first)) === JSON.stringify(pickForm(second));
}

export function hasSameFigures(
  first: QuoteFigures,
  second: QuoteFigures,
): boolean {
  return (
    JSON.stringify(pickFigures(first)) === JSON.stringify(pickFigures(second))
  );
}

/**
 * Finds the request that already sent `application` to each of `insurerIds`. A request stops
 * matching once it is outside the retry window and has no unexpired quote.
 */
export function findRepeatedRequest<Request extends SentRequest>(
  requests: Request[],
  application: QuoteForm & QuoteFigures,
  insurerIds: string[],
  currentTime: number,
): Request | undefined {
  const currentDate = getCalendarDate(currentTime, 0);
  return requests.find(
    (request) =>
      hasSameForm(request, application) &&
      hasSameFigures(request, application) &&
      insurerIds.every((id) =>
        request.submissions.some(({ insurerId }) => insurerId === id),
      ) &&
      (isWithinRetryWindow(Date.parse(request.createdAt), currentTime) ||
        request.quotes.some(({ expiresAt }) => expiresAt >= currentDate)),
  );
}
