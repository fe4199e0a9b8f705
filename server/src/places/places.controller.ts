import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiTags } from '@nestjs/swagger';

import { PositionDto } from '../common/position.dto';
import { PlaceQueryDto } from './dto/place-query.dto';
import { NearestPlaceDto, PlaceListDto } from './dto/place.dto';
import { PlacesService } from './places.service';

@ApiTags('places')
@ApiBearerAuth()
@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ApiOkResponse({ type: PlaceListDto })
  async searchPlaces(
    @Query() { query, lat, lon, language }: PlaceQueryDto,
  ): Promise<PlaceListDto> {
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    return { places: await this.places.searchPlaces(query, near, language) };
  }

  /**
   * Returns the results of `GET /places`, but keeps `query` and the exact position out of the URL,
   * which proxies log.
   */
  @Post('search')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: PlaceListDto })
  searchPlacesByBody(@Body() request: PlaceQueryDto): Promise<PlaceListDto> {
    return this.searchPlaces(request);
  }

  /** Uses POST because proxies log URLs, and `lat` and `lon` are often the user's home. */
  @Post('nearest')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: NearestPlaceDto })
  async findNearestPlace(
    @Body() position: PositionDto,
  ): Promise<NearestPlaceDto> {
    return { place: await this.places.findNearestAddress(position) };
  }
}
