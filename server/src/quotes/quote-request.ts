import { parsePostcode } from '@rules/postcodes';
import { normalizeVehicleName } from '@rules/quotes';
import { isRegionCode, type RegionCode } from '@rules/regions';
import type { QuoteApplication } from '../insurers/insurer-contract';
import type { CreateQuoteRequestDto } from './dto/create-quote-request.dto';
import type {
  QuoteRequestDto,
  QuoteRequestStatus,
  SubmissionStatus,
} from './dto/quote-request.dto';
import { createQuoteError } from './quote-errors';

const FORM_FIELDS = [
  'postcode',
  'vehicleYear',
  'vehicleMake',
  'vehicleModel',
  'birthDate',
] as const;

type FormField = (typeof FORM_FIELDS)[number];

/** A `CreateQuoteRequestDto` with normalized `id`, `postcode`, `vehicleMake` and `vehicleModel`. */
export type QuoteForm = Pick<QuoteRequestDto, 'id' | FormField> & {
  regionCode: RegionCode;
};

export type StoredQuoteRequest = Omit<
  QuoteRequestDto,
  'status' | 'createdAt'
> & { createdAt: Date };

export function toQuoteForm(body: CreateQuoteRequestDto): QuoteForm {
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
  };
}

export function matchesForm(
  request: StoredQuoteRequest,
  form: QuoteForm,
): boolean {
  return FORM_FIELDS.every((field) => request[field] === form[field]);
}

/** Copies each key explicitly, so that no other field of `request` is sent to an insurer. */
export function toQuoteApplication(
  request: Pick<QuoteRequestDto, 'id' | FormField | 'avgScore' | 'tripCount'>,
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
  };
}

export function toQuoteRequestDto(
  request: StoredQuoteRequest,
): QuoteRequestDto {
  return {
    ...request,
    status: getRequestStatus(request.submissions.map(({ status }) => status)),
    createdAt: request.createdAt.toISOString(),
  };
}

function getRequestStatus(statuses: SubmissionStatus[]): QuoteRequestStatus {
  if (statuses.includes('pending')) return 'sent';
  if (statuses.includes('quoted')) return 'quoted';
  if (statuses.includes('failed')) return 'error';
  return 'declined';
}
