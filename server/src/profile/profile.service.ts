import { Injectable } from '@nestjs/common';
import { createUnauthorizedError } from '../common/api-error';
import type { ProfileDto, UpdateProfileDto } from './dto/profile.dto';
import { ProfileRepository } from './profile.repository';

@Injectable()
export class ProfileService {
  constructor(private readonly profiles: ProfileRepository) {}

  async getProfile(userId: string): Promise<ProfileDto> {
    const profile = await this.profiles.findProfile(userId);
    if (!profile) throw createUnauthorizedError();
    return profile;
  }

  /** Merges `update` into the profile of `userId`, and returns the result. */
  async updateProfile(
    userId: string,
    update: UpdateProfileDto,
  ): Promise<ProfileDto> {
    await this.profiles.updateProfile(userId, update);
    return this.getProfile(userId);
  }
}
