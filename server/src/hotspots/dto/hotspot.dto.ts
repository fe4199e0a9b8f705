import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

import {
  MAX_HOTSPOT_ROAD_NAME_COUNT,
  MAX_IDENTIFIER_LENGTH,
  MAX_ROUTE_TEXT_LENGTH,
} from '@rules/limits';
import {
  type Hotspot,
  type HotspotPattern,
  PATTERN_KINDS,
  type PatternKind,
} from '@scoring';

class HotspotPatternDto implements HotspotPattern {
  @ApiProperty({ type: String, enum: PATTERN_KINDS })
  kind!: PatternKind;

  @ApiProperty({ type: 'integer' })
  crashCount!: number;

  @ApiProperty({
    type: Number,
    description:
      "This kind's share of the hotspot's crashes, divided by its share in the dataset.",
  })
  shareRatio!: number;
}

export class HotspotDto implements Hotspot {
  @ApiProperty({ type: String, maxLength: MAX_IDENTIFIER_LENGTH })
  id!: string;

  @ApiProperty({
    type: String,
    maxLength: MAX_IDENTIFIER_LENGTH,
    example: 'US-CA',
  })
  regionCode!: string;

  @ApiProperty({ type: Number })
  lat!: number;

  @ApiProperty({ type: Number })
  lon!: number;

  @ApiProperty({ type: 'integer' })
  fatal!: number;

  @ApiProperty({ type: 'integer' })
  serious!: number;

  @ApiProperty({ type: 'integer' })
  slight!: number;

  @ApiProperty({ type: 'integer' })
  periodYears!: number;

  @ApiProperty({ type: Number })
  weight!: number;

  @ApiProperty({
    type: 'array',
    items: { type: 'string', maxLength: MAX_ROUTE_TEXT_LENGTH },
    maxItems: MAX_HOTSPOT_ROAD_NAME_COUNT,
    example: ['Market St', '6th St'],
  })
  roadNames!: string[];

  @ApiPropertyOptional({
    type: [HotspotPatternDto],
    maxItems: PATTERN_KINDS.length,
    description:
      'The kinds of crash that are over-represented here, most frequent first.',
  })
  patterns?: HotspotPatternDto[];

  @ApiPropertyOptional({
    type: 'integer',
    minimum: 0,
    maximum: 179,
    description:
      'Present for a street hotspot near a motorway: the motorway’s bearing. A drive along that motorway does not pass the hotspot.',
  })
  motorwayAxisDeg?: number;
}
