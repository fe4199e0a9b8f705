import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsIn, IsOptional, Matches } from 'class-validator';

import { REGION_CODES, type RegionCode } from '@rules/regions';
import { PAGE_CURSOR_PATTERN } from '../page-cursor';
import { HotspotDto } from './hotspot.dto';

export class HotspotPageQueryDto {
  @ApiProperty({ enum: REGION_CODES })
  @IsIn(REGION_CODES)
  region!: RegionCode;

  @ApiPropertyOptional({
    type: String,
    description: '`nextCursor` of the previous page.',
  })
  @IsOptional()
  @Matches(PAGE_CURSOR_PATTERN, {
    message: 'cursor must be the nextCursor of a previous page',
  })
  cursor?: string;
}

export class HotspotPageDto {
  @ApiProperty({ enum: REGION_CODES })
  regionCode!: RegionCode;

  @ApiProperty({ type: Number })
  eRef!: number;

  @ApiProperty({ type: String })
  datasetVersion!: string;

  @ApiProperty({
    type: 'integer',
    description: 'The number of hotspots on all pages.',
  })
  hotspotCount!: number;

  @ApiProperty({ type: [HotspotDto] })
  hotspots!: HotspotDto[];

  @ApiProperty({
    type: String,
    nullable: true,
    description: 'Null on the last page.',
  })
  nextCursor!: string | null;
}
