import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiTags } from '@nestjs/swagger';

import { RouteRequestDto } from './dto/route-request.dto';
import { RouteListDto } from './dto/route-list.dto';
import { RoutesService } from './routes.service';

@ApiTags('routes')
@ApiBearerAuth()
@Controller('routes')
export class RoutesController {
  constructor(private readonly routes: RoutesService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: RouteListDto })
  findRoutes(@Body() request: RouteRequestDto): Promise<RouteListDto> {
    return this.routes.findRoutes(request);
  }
}
