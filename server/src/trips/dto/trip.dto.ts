import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import type { EditTimes } from '@rules/fieldEdits';
import {
  MAX_SYNC_BATCH_SIZE,
  MAX_TRACK_LENGTH,
  MAX_TRIP_LABEL_LENGTH,
} from '@rules/limits';
import { DEFAULT_TRIP_EDITS, type TripEdits } from '@rules/tripEdits';
import {
  MAX_INTEGER_COLUMN,
  STORABLE_TEXT_PATTERN,
} from '../../common/wire-formats';
import { ApiEditTimes } from '../../sync/dto/api-edit-times.decorator';
import {
  VERIFICATION_STATUSES,
  type VerificationStatus,
} from '@rules/tripVerification';
import { SyncPageDto } from '../../sync/dto/sync.dto';
import { TripAnalysisDto } from './trip-analysis.dto';

const TRIP_SOURCES = ['auto', 'manual'] as const;

class TripFields {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ enum: TRIP_SOURCES })
  source!: (typeof TRIP_SOURCES)[number];

  @ApiProperty({ format: 'date-time' })
  startedAt!: string;

  @ApiProperty({ format: 'date-time' })
  endedAt!: string;

  @ApiProperty({ type: 'integer', minimum: 0, maximum: MAX_INTEGER_COLUMN })
  distanceM!: number;

  @ApiProperty({ type: 'integer', minimum: 0, maximum: MAX_INTEGER_COLUMN })
  durationS!: number;

  @ApiProperty()
  hasFailed!: boolean;

  @ApiProperty({
    type: String,
    nullable: true,
    maxLength: MAX_TRIP_LABEL_LENGTH,
    pattern: STORABLE_TEXT_PATTERN,
  })
  label!: string | null;

  @ApiProperty()
  isExcluded!: boolean;

  @ApiProperty({
    type: 'integer',
    minimum: 0,
    maximum: MAX_INTEGER_COLUMN,
    description: 'The analysis with the highest version wins; 0 means none.',
  })
  analysisVersion!: number;

  @ApiProperty({
    type: TripAnalysisDto,
    nullable: true,
    description: 'Null in an upload leaves the stored analysis unchanged.',
  })
  analysis!: TripAnalysisDto | null;
}

export class TripUploadDto extends TripFields {
  @ApiProperty({
    type: String,
    format: 'date-time',
    nullable: true,
    description:
      'The edit time of each editable field that `editTimes` omits; null when those fields are not edits.',
  })
  updatedAt!: string | null;

  @ApiEditTimes(DEFAULT_TRIP_EDITS, { isRequired: false })
  editTimes?: EditTimes<TripEdits>;

  @ApiPropertyOptional()
  isReviewed?: boolean;

  @ApiProperty({
    type: String,
    nullable: true,
    maxLength: MAX_TRACK_LENGTH,
    description:
      'The points, encoded by rules/trackCodec.ts; null once the server holds them.',
  })
  track!: string | null;
}

export class TripDto extends TripFields {
  @ApiProperty({
    format: 'date-time',
    description: 'The latest of `editTimes`, or the Unix epoch.',
  })
  updatedAt!: string;

  @ApiEditTimes(DEFAULT_TRIP_EDITS, { isRequired: true })
  editTimes!: EditTimes<TripEdits>;

  @ApiProperty({
    description:
      'True once the user has answered whether the trip was a drive.',
  })
  isReviewed!: boolean;

  @ApiProperty({ description: 'The points, encoded by rules/trackCodec.ts.' })
  track!: string;

  @ApiProperty({
    type: 'integer',
    nullable: true,
    description: 'The score that the server computed from `track`.',
  })
  verifiedScore!: number | null;

  @ApiProperty({
    enum: VERIFICATION_STATUSES,
    description:
      'Only a `verified` trip counts toward quotes. Set in the background after the upload.',
  })
  verificationStatus!: VerificationStatus;
}

export class TripBatchDto {
  @ApiProperty({ type: [TripUploadDto], maxItems: MAX_SYNC_BATCH_SIZE })
  trips!: TripUploadDto[];
}

export class TripPageDto extends SyncPageDto {
  @ApiProperty({ type: [TripDto] })
  trips!: TripDto[];
}
