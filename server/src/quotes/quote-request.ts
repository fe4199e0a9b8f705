import { parsePostcode } from '@rules/postcodes';
import type { QuoteFigures, QuoteForm } from '@rules/quoteRequests';
import { normalizeVehicleName } from '@rules/quotes';
import { isRegionCode, type RegionCode } from '@rules/regions';
import type { QuoteApplication } from '../insurers/insurer-contract';
import type { CreateQuoteRequestDto } from './dto/create-quote-request.dto';
import type { QuotePreviewDto } from './dto/quote-preview.dto';
import type {
  QuoteRequestDto,
  QuoteRequestStatus,
  SubmissionStatus,
} from './dto/quote-request.dto';
import { createQuoteError } from './quote-errors';

/**
 * `NormalizedRequest` is a `CreateQuoteRequestDto` with normalized `id`, `postcode`, `vehicleMake`
 * and `vehicleModel`.
 */
export interface NormalizedRequest extends QuoteForm {
  id: string;
  regionCode: RegionCode;
  preview: QuotePreviewDto | undefined;
}

export type QuoteRequestRow = Omit<QuoteRequestDto, 'status' | 'createdAt'> & {
  createdAt: Date;
};

export function normalizeRequest(
  body: CreateQuoteRequestDto,
): NormalizedRequest {
  const postcode = parsePostcode(body.postcode);
  if (!postcode || !isRegionCode(postcode.regionCode)) {
    throw createQuoteError('region_not_served');
  }
  return {
    id: body.id.toLowerCase(),
    postcode: postcode.text,
    regionCode: postcode.regionCode,
    vehicleYear: body.vehicleYear,
    vehicleMake: normalizeVehicleName(body.vehicleMake),
    vehicleModel: normalizeVehicleName(body.vehicleModel),
    birthDate: body.birthDate,
    preview: body.preview ?? undefined,
  };
}

/** Copies each key explicitly, so that no other field of `request` is sent to an insurer. */
export function toQuoteApplication(
  request: QuoteForm & QuoteFigures & { id: string },
): QuoteApplication {
  return {
    requestId: request.id,
    postcode: request.postcode,
    vehicleYear: request.vehicleYear,
    vehicleMake: request.vehicleMake,
    vehicleModel: request.vehicleModel,
    birthDate: request.birthDate,
    avgScore: request.avgScore,
    tripCount: request.tripCount,
    totalDistanceKm: request.totalDistanceKm ?? undefined,
    removedTripCount: request.removedTripCount ?? undefined,
  };
}

export function toQuoteRequestDto(row: QuoteRequestRow): QuoteRequestDto {
  return {
    ...row,
    status: getRequestStatus(row.submissions.map(({ status }) => status)),
    createdAt: row.createdAt.toISOString(),
  };
}

function getRequestStatus(statuses: SubmissionStatus[]): QuoteRequestStatus {
  if (statuses.includes('pending')) return 'sent';
  if (statuses.includes('quoted')) return 'quoted';
  if (statuses.includes('failed')) return 'error';
  return 'declined';
}
