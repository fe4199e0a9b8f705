import { ApiProperty } from '@nestjs/swagger';

import type { Hotspot } from '@scoring';

export class HotspotDto implements Hotspot {
  @ApiProperty({ type: String })
  id!: string;

  @ApiProperty({ type: String, example: 'US-CA' })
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

  @ApiProperty({ type: [String], example: ['Market St', '6th St'] })
  roadNames!: string[];
}
