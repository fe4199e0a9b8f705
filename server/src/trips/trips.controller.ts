import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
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
import { TripBatchDto, TripPageDto } from './dto/trip.dto';
import { TripsService } from './trips.service';

@Controller('trips')
export class TripsController {
  constructor(private readonly trips: TripsService) {}

  @Get()
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ type: TripPageDto })
  pullTrips(
    @CurrentUserId() userId: string,
    @Query() { cursor }: PullQueryDto,
  ): Promise<string> {
    return this.trips.pullTrips(userId, cursor);
  }

  @Put()
  @AcceptSyncBody()
  @ApiBody({ type: TripBatchDto })
  @ApiOkResponse({ type: PushResultListDto })
  async pushTrips(
    @CurrentUserId() userId: string,
    @SyncBody() body: Buffer,
  ): Promise<PushResultListDto> {
    return { results: await this.trips.pushTrips(userId, body) };
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteTrips(
    @CurrentUserId() userId: string,
    @Body() { ids }: DeleteRecordsDto,
  ): Promise<void> {
    return this.trips.deleteTrips(userId, ids);
  }
}
