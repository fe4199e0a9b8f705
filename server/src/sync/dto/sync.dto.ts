import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { ArrayMaxSize, IsOptional, Matches } from 'class-validator';
import { MAX_DELETE_BATCH_SIZE } from '@rules/limits';
import { ERROR_CODES, type ErrorCode } from '../../common/error-codes';
import { UUID_PATTERN } from '../../common/wire-formats';

const PUSH_OUTCOMES = ['saved', 'deleted', 'rejected'] as const;

export class PullQueryDto {
  @ApiPropertyOptional({
    description: 'The `nextCursor` of the previous pull; omit it to pull all.',
  })
  @IsOptional()
  @Matches(/^\d{1,18}$/, { message: 'cursor must come from an earlier pull' })
  cursor?: string;
}

export class SyncPageDto {
  @ApiProperty({ type: [String] })
  deletedIds!: string[];

  @ApiProperty({ description: 'Store it even when the page is empty.' })
  nextCursor!: string;

  @ApiProperty()
  hasMore!: boolean;
}

export class PushResultDto {
  @ApiProperty()
  id!: string;

  @ApiProperty({
    enum: PUSH_OUTCOMES,
    description: '`deleted` means that the id has a tombstone.',
  })
  outcome!: (typeof PUSH_OUTCOMES)[number];

  @ApiPropertyOptional({ enum: ERROR_CODES, enumName: 'ErrorCode' })
  code?: ErrorCode;

  @ApiPropertyOptional()
  message?: string;
}

export class PushResultListDto {
  @ApiProperty({ type: [PushResultDto], description: 'In request order.' })
  results!: PushResultDto[];
}

export class DeleteRecordsDto {
  @ApiProperty({
    type: 'array',
    items: { type: 'string', format: 'uuid' },
    maxItems: MAX_DELETE_BATCH_SIZE,
  })
  @Matches(UUID_PATTERN, { each: true, message: 'ids must be UUIDs' })
  @ArrayMaxSize(MAX_DELETE_BATCH_SIZE)
  ids!: string[];
}
