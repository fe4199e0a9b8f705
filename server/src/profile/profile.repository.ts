import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';
import type { ProfileDto, UpdateProfileDto } from './dto/profile.dto';

type ProfileRow = Omit<ProfileDto, 'createdAt' | 'updatedAt' | 'optInAt'> & {
  createdAt: Date;
  updatedAt: Date;
  optInAt: Date | null;
};

@Injectable()
export class ProfileRepository {
  constructor(private readonly database: DatabaseService) {}

  async findProfile(userId: string): Promise<ProfileDto | null> {
    const { rows } = await this.database.query<ProfileRow>(
      `SELECT id, email, created_at AS "createdAt", tracking_mode AS "trackingMode",
         auto_detect AS "autoDetect", units, appearance, home_region AS "homeRegion",
         profile_updated_at AS "updatedAt",
         granted_at IS NOT NULL AS "quotesOptIn", granted_at AS "optInAt"
       FROM users LEFT JOIN quote_consents ON user_id = id WHERE id = $1`,
      [userId],
    );
    const [row] = rows;
    if (!row) return null;
    return {
      ...row,
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
      optInAt: row.optInAt?.toISOString() ?? null,
    };
  }

  /** No-op when `profile_updated_at` is later than `update.updatedAt`. */
  async updateProfile(userId: string, update: UpdateProfileDto): Promise<void> {
    await this.database.query(
      `UPDATE users SET
         profile_updated_at = least($2, date_trunc('ms', clock_timestamp())),
         tracking_mode = coalesce($3, tracking_mode),
         auto_detect = coalesce($4, auto_detect),
         units = coalesce($5, units),
         appearance = coalesce($6, appearance),
         home_region = CASE WHEN $7 THEN $8 ELSE home_region END
       WHERE id = $1 AND profile_updated_at <= $2`,
      [
        userId,
        new Date(update.updatedAt),
        update.trackingMode,
        update.autoDetect,
        update.units,
        update.appearance,
        update.homeRegion !== undefined,
        update.homeRegion,
      ],
    );
  }
}
