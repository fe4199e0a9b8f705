import { plainToInstance } from 'class-transformer';
import {
  IsArray,
  IsIn,
  Length,
  Matches,
  MinLength,
  ValidateBy,
  validateSync,
} from 'class-validator';

import { REGION_CODES, type RegionCode } from '@rules/regions';
import { isLoopbackUrl } from '../common/is-loopback-url';

const MAX_LABEL_LENGTH = 60;
const MIN_SIGNING_SECRET_LENGTH = 32;

function isPermittedBaseUrl(value: unknown): boolean {
  if (typeof value !== 'string' || !URL.canParse(value)) return false;
  const url = new URL(value);
  const { protocol, username, password, search, hash } = url;
  if (username || password || search || hash) return false;
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackUrl(url));
}

/** One entry of the `INSURERS` variable. */
export class Insurer {
  @Matches(/^[a-z0-9-]{1,40}$/)
  id!: string;

  @Length(1, MAX_LABEL_LENGTH)
  label!: string;

  @ValidateBy({
    name: 'isPermittedBaseUrl',
    validator: {
      validate: isPermittedBaseUrl,
      defaultMessage: () =>
        'url must be HTTPS (HTTP only on loopback), without credentials, query or fragment',
    },
  })
  url!: string;

  @MinLength(MIN_SIGNING_SECRET_LENGTH)
  signingSecret!: string;

  /** Empty for a retired insurer, which receives only its remaining erasure notices. */
  @IsIn(REGION_CODES, { each: true })
  @IsArray()
  regions!: RegionCode[];
}

/** Throws an error that names the entry and the field, and never a secret. */
export function parseInsurers(insurersJson: string | undefined): Insurer[] {
  if (!insurersJson?.trim()) return [];

  const insurers = parseJsonArray(insurersJson).map(parseInsurer);
  const duplicate = insurers.find(
    ({ id }, index) => insurers.findIndex((other) => other.id === id) < index,
  );
  if (duplicate) {
    throw new Error(`INSURERS contains the id "${duplicate.id}" twice`);
  }
  return insurers;
}

function parseJsonArray(insurersJson: string): object[] {
  let entries: unknown;
  try {
    entries = JSON.parse(insurersJson);
  } catch {
    // The SyntaxError quotes its input, which contains signing secrets.
    throw new Error('INSURERS must be valid JSON');
  }
  if (!Array.isArray(entries)) throw new Error('INSURERS must be a JSON array');
  return entries;
}

function parseInsurer(entry: object, index: number): Insurer {
  const insurer = plainToInstance(Insurer, { ...entry });
  const messages = validateSync(insurer, {
    whitelist: true,
    forbidNonWhitelisted: true,
    stopAtFirstError: true,
  }).flatMap(({ constraints = {} }) => Object.values(constraints));

  if (messages.length > 0) {
    throw new Error(`INSURERS[${index}] is invalid: ${messages.join('; ')}`);
  }
  return insurer;
}
