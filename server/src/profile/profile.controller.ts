import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiBody, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../common/current-user-id.decorator';
import { createRecordParser } from '../sync/create-record-parser';
import { ProfileDto, UpdateProfileDto } from './dto/profile.dto';
import { ProfileService } from './profile.service';

const parseUpdate = createRecordParser(UpdateProfileDto);

@Controller('profile')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @ApiOkResponse({ type: ProfileDto })
  getProfile(@CurrentUserId() userId: string): Promise<ProfileDto> {
    return this.profiles.getProfile(userId);
  }

  @Patch()
  @ApiBody({ type: UpdateProfileDto })
  @ApiOkResponse({ type: ProfileDto })
  updateProfile(
    @CurrentUserId() userId: string,
    @Body() body: unknown,
  ): Promise<ProfileDto> {
    return this.profiles.updateProfile(userId, parseUpdate(body));
  }
}
