import { ApiProperty } from '@nestjs/swagger';

import {
  COUNTRY_CODES,
  type CountryCode,
  REGION_CODES,
  type RegionCode,
} from '@rules/regions';
import type { CoveragePolygon, OmittedMotorways } from '@scoring';
import {
  type CrashSource,
  SEVERITY_DETAILS,
  type SeverityDetail,
} from '../region-dataset';

const POSITION_SCHEMA = { type: 'array', items: { type: 'number' } } as const;
const LINE_SCHEMA = { type: 'array', items: POSITION_SCHEMA } as const;

class CoveragePolygonDto implements CoveragePolygon {
  @ApiProperty({ enum: ['MultiPolygon'] })
  type!: 'MultiPolygon';

  @ApiProperty({
    description:
      'Polygons, their rings, and `[lon, lat]` positions, as in GeoJSON.',
    type: 'array',
    items: { type: 'array', items: LINE_SCHEMA },
  })
  coordinates!: number[][][][];
}

class OmittedMotorwaysDto implements OmittedMotorways {
  @ApiProperty({
    type: CoveragePolygonDto,
    description: '`coveragePolygon` with its motorway corridors included.',
  })
  outline!: CoveragePolygonDto;

  @ApiProperty({
    type: 'array',
    items: LINE_SCHEMA,
    description: 'Carriageways and slip roads, in their direction of travel.',
  })
  lines!: number[][][];

  @ApiProperty(LINE_SCHEMA)
  entrances!: number[][];

  @ApiProperty(LINE_SCHEMA)
  exits!: number[][];
}

export class CrashSourceDto implements CrashSource {
  @ApiProperty({ type: String, example: 'Department for Transport, STATS19' })
  name!: string;

  @ApiProperty({
    type: String,
    description: 'The credit that the app must show.',
  })
  attribution!: string;

  @ApiProperty({ type: 'integer', nullable: true })
  firstYear!: number | null;

  @ApiProperty({ type: 'integer', nullable: true })
  lastYear!: number | null;

  @ApiProperty({
    enum: SEVERITY_DETAILS,
    description:
      '`noSeriousLevel`: every non-fatal injury crash counts as slight. `fatalOnly`: the source records fatal crashes only.',
  })
  severityDetail!: SeverityDetail;

  @ApiProperty({
    type: Boolean,
    description:
      'The source has no motorway crashes, and `coveragePolygon` excludes motorways.',
  })
  omitsMotorways!: boolean;

  @ApiProperty({
    type: Boolean,
    description: 'False for the data of a city or a county.',
  })
  coversWholeRegion!: boolean;
}

/** Every nullable property of `RegionDto` is null when the region has no crash data. */
export class RegionDto {
  @ApiProperty({ enum: REGION_CODES })
  regionCode!: RegionCode;

  @ApiProperty({ type: String, example: 'California' })
  name!: string;

  @ApiProperty({ enum: COUNTRY_CODES })
  country!: CountryCode;

  @ApiProperty({ type: String, nullable: true })
  datasetVersion!: string | null;

  @ApiProperty({ type: CoveragePolygonDto, nullable: true })
  coveragePolygon!: CoveragePolygonDto | null;

  @ApiProperty({
    type: OmittedMotorwaysDto,
    nullable: true,
    description: 'Null unless the source omits motorways.',
  })
  omittedMotorways!: OmittedMotorwaysDto | null;

  @ApiProperty({
    type: [String],
    description:
      'The main city of each part of the covered area; empty without imported roads.',
  })
  areaNames!: string[];

  @ApiProperty({
    type: [String],
    description:
      'The cities and towns in the covered area, most important first.',
  })
  cityNames!: string[];

  @ApiProperty({ type: Number, nullable: true })
  eRef!: number | null;

  @ApiProperty({ type: 'integer' })
  hotspotCount!: number;

  @ApiProperty({
    type: 'integer',
    description: 'Approximate size of all pages, compressed.',
  })
  downloadBytes!: number;

  @ApiProperty({ type: CrashSourceDto, nullable: true })
  source!: CrashSourceDto | null;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  importedAt!: string | null;
}

export class RegionListDto {
  @ApiProperty({ type: [RegionDto] })
  regions!: RegionDto[];
}
