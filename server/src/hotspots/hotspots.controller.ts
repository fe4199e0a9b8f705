import { Controller, Get, Header, Query } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiConflictResponse,
  ApiNotFoundResponse,
  ApiOkResponse,
  ApiTags,
} from '@nestjs/swagger';
import { HotspotPageDto, HotspotPageQueryDto } from './dto/hotspot-page.dto';
import { HotspotsService } from './hotspots.service';

@ApiTags('hotspots')
@ApiBearerAuth()
@Controller('hotspots')
export class HotspotsController {
  constructor(private readonly hotspots: HotspotsService) {}

  @Get()
  @Header('Cache-Control', 'private, no-cache')
  @ApiOkResponse({ type: HotspotPageDto })
  @ApiNotFoundResponse({ description: '`region_has_no_data`' })
  @ApiConflictResponse({
    description: '`dataset_changed`: the cursor belongs to a replaced dataset.',
  })
  getHotspotPage(@Query() query: HotspotPageQueryDto): Promise<HotspotPageDto> {
    return this.hotspots.getPage(query);
  }
}
