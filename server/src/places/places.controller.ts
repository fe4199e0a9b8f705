import { Controller, Get, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiTags } from '@nestjs/swagger';

import { PlaceQueryDto } from './dto/place-query.dto';
import { PlaceListDto } from './dto/place.dto';
import { PlacesService } from './places.service';

@ApiTags('places')
@ApiBearerAuth()
@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ApiOkResponse({ type: PlaceListDto })
  async searchPlaces(
    @Query() { query, lat, lon }: PlaceQueryDto,
  ): Promise<PlaceListDto> {
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    return { places: await this.places.searchPlaces(query, near) };
  }
}
