import { ApiProperty } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsObject,
  ValidateNested,
} from 'class-validator';

import { MAX_AREA_NAME_POSITIONS } from '@rules/areaNames';
import { PositionDto } from '../../common/position.dto';

export class AreaNameRequestDto {
  @ApiProperty({ type: [PositionDto], maxItems: MAX_AREA_NAME_POSITIONS })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_AREA_NAME_POSITIONS)
  @IsArray()
  @ValidateNested()
  @Type(() => PositionDto)
  positions!: PositionDto[];
}

export class AreaNameListDto {
  @ApiProperty({
    type: 'array',
    items: { type: 'string', nullable: true },
    description:
      'The station, district or town at each of `positions`; null where there is none.',
  })
  names!: (string | null)[];
}
