import { ApiProperty } from '@nestjs/swagger';

const PLACE_KINDS = [
  'town',
  'street',
  'junction',
  'address',
  'postcode',
  'poi',
  'point',
] as const;

const PLACE_CATEGORIES = [
  'fuel',
  'charging',
  'parking',
  'coffee',
  'food',
  'bar',
  'groceries',
  'shop',
  'hospital',
  'pharmacy',
  'school',
  'park',
  'sport',
  'station',
  'airport',
  'hotel',
  'attraction',
  'worship',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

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

  @ApiProperty({
    type: String,
    nullable: true,
    description: 'The district, or else the town.',
    example: 'Pacific Heights',
  })
  area!: string | null;

  @ApiProperty({ enum: PLACE_KINDS, enumName: 'PlaceKind' })
  kind!: PlaceKind;

  @ApiProperty({
    enum: PLACE_CATEGORIES,
    enumName: 'PlaceCategory',
    nullable: true,
  })
  category!: PlaceCategory | null;

  @ApiProperty()
  lat!: number;

  @ApiProperty()
  lon!: number;
}

export class PlaceListDto {
  @ApiProperty({ type: [PlaceDto], description: 'Best match first.' })
  places!: PlaceDto[];
}

export class NearestPlaceDto {
  @ApiProperty({
    type: PlaceDto,
    nullable: true,
    description: 'The nearest address or junction within 250 m.',
  })
  place!: PlaceDto | null;
}
