import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Put,
  Query,
} from '@nestjs/common';
import { ApiBody, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../common/current-user-id.decorator';
import { AcceptSyncBody, SyncBody } from '../common/sync-body.decorator';
import {
  DeleteRecordsDto,
  PullQueryDto,
  PushResultListDto,
} from '../sync/dto/sync.dto';
import {
  PlannedRouteBatchDto,
  PlannedRoutePageDto,
} from './dto/planned-route.dto';
import { PlannedRoutesService } from './planned-routes.service';

@Controller('planned-routes')
export class PlannedRoutesController {
  constructor(private readonly plannedRoutes: PlannedRoutesService) {}

  @Get()
  @ApiOkResponse({ type: PlannedRoutePageDto })
  pullPlannedRoutes(
    @CurrentUserId() userId: string,
    @Query() { cursor }: PullQueryDto,
  ): Promise<PlannedRoutePageDto> {
    return this.plannedRoutes.pullPlannedRoutes(userId, cursor);
  }

  @Put()
  @AcceptSyncBody()
  @ApiBody({ type: PlannedRouteBatchDto })
  @ApiOkResponse({ type: PushResultListDto })
  async pushPlannedRoutes(
    @CurrentUserId() userId: string,
    @SyncBody() body: Buffer,
  ): Promise<PushResultListDto> {
    return {
      results: await this.plannedRoutes.pushPlannedRoutes(userId, body),
    };
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deletePlannedRoutes(
    @CurrentUserId() userId: string,
    @Body() { ids }: DeleteRecordsDto,
  ): Promise<void> {
    return this.plannedRoutes.deletePlannedRoutes(userId, ids);
  }
}
