import { ApiProperty } from '@nestjs/swagger';

const PLACE_KINDS = [
  'town',
  'street',
  'junction',
  'address',
  'postcode',
  'poi',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export class PlaceDto {
  @ApiProperty({ description: 'Stable across imports of the same map data.' })
  id!: string;

  @ApiProperty({ example: 'Alta Plaza Park' })
  name!: string;

  @ApiProperty({
    description: 'The secondary line; empty when nothing more is known.',
    example: 'Park · Pacific Heights, San Francisco',
  })
  detail!: string;

  @ApiProperty({ enum: PLACE_KINDS, enumName: 'PlaceKind' })
  kind!: PlaceKind;

  @ApiProperty()
  lat!: number;

  @ApiProperty()
  lon!: number;
}

export class PlaceListDto {
  @ApiProperty({ type: [PlaceDto], description: 'Best match first.' })
  places!: PlaceDto[];
}
