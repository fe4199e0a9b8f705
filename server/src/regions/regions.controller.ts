import { Controller, Get, Header } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiTags } from '@nestjs/swagger';

import { RegionListDto } from './dto/region.dto';
import { RegionsService } from './regions.service';

@ApiTags('regions')
@ApiBearerAuth()
@Controller('regions')
export class RegionsController {
  constructor(private readonly regions: RegionsService) {}

  @Get()
  @Header('Cache-Control', 'private, no-cache')
  @ApiOkResponse({ type: RegionListDto })
  async listRegions(): Promise<RegionListDto> {
    return { regions: await this.regions.listRegions() };
  }
}
