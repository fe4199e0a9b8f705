import { ApiProperty } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsObject, Max, Min, ValidateNested } from 'class-validator';

export class RouteEndDto {
  @ApiProperty({ minimum: -90, maximum: 90 })
  @Min(-90)
  @Max(90)
  lat!: number;

  @ApiProperty({ minimum: -180, maximum: 180 })
  @Min(-180)
  @Max(180)
  lon!: number;
}

export class RouteRequestDto {
  @ApiProperty({ type: RouteEndDto })
  @IsObject()
  @ValidateNested()
  @Type(() => RouteEndDto)
  origin!: RouteEndDto;

  @ApiProperty({ type: RouteEndDto })
  @IsObject()
  @ValidateNested()
  @Type(() => RouteEndDto)
  destination!: RouteEndDto;
}
