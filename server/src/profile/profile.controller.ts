import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../common/current-user-id.decorator';
import { ProfileDto, UpdateProfileDto } from './dto/profile.dto';
import { ProfileService } from './profile.service';

@Controller('profile')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @ApiOkResponse({ type: ProfileDto })
  getProfile(@CurrentUserId() userId: string): Promise<ProfileDto> {
    return this.profiles.getProfile(userId);
  }

  @Patch()
  @ApiOkResponse({ type: ProfileDto })
  updateProfile(
    @CurrentUserId() userId: string,
    @Body() update: UpdateProfileDto,
  ): Promise<ProfileDto> {
    return this.profiles.updateProfile(userId, update);
  }
}
