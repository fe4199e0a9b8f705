import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiTags } from '@nestjs/swagger';

import { AreaNamesService } from './area-names.service';
import { AreaNameListDto, AreaNameRequestDto } from './dto/area-names.dto';

@ApiTags('places')
@ApiBearerAuth()
@Controller('area-names')
export class AreaNamesController {
  constructor(private readonly areaNames: AreaNamesService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: AreaNameListDto })
  async findAreaNames(
    @Body() { positions }: AreaNameRequestDto,
  ): Promise<AreaNameListDto> {
    return { names: await this.areaNames.findAreaNames(positions) };
  }
}
