import { ApiProperty } from '@nestjs/swagger';
import { Max, Min } from 'class-validator';

export class PositionDto {
  @ApiProperty({ minimum: -90, maximum: 90 })
  @Min(-90)
  @Max(90)
  lat!: number;

  @ApiProperty({ minimum: -180, maximum: 180 })
  @Min(-180)
  @Max(180)
  lon!: number;
}
