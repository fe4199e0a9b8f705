import { Injectable } from '@nestjs/common';
import {
  type EditTimes,
  getUpdatedAt,
  mergeEdits,
  pickFields,
} from '@rules/fieldEdits';
import { DEFAULT_PREFERENCES, type Preferences } from '@rules/preferences';
import { DatabaseService } from '../database/database.service';
import type { ProfileDto, UpdateProfileDto } from './dto/profile.dto';

interface PreferenceRow {
  preferences: Partial<Preferences>;
  editTimes: EditTimes<Preferences>;
}

interface ProfileRow extends PreferenceRow {
  email: string;
  createdAt: Date;
  optInAt: Date | null;
}

@Injectable()
export class ProfileRepository {
  constructor(private readonly database: DatabaseService) {}

  async findProfile(userId: string): Promise<ProfileDto | null> {
    const { rows } = await this.database.query<ProfileRow>(
      `SELECT email, created_at AS "createdAt", preferences, edit_times AS "editTimes",
         granted_at AS "optInAt"
       FROM users LEFT JOIN quote_consents ON user_id = id WHERE id = $1`,
      [userId],
    );
    const [row] = rows;
    if (!row) return null;
    return {
      id: userId,
      email: row.email,
      createdAt: row.createdAt.toISOString(),
      ...pickFields(DEFAULT_PREFERENCES, row.preferences),
      updatedAt: getUpdatedAt(row.editTimes),
      editTimes: row.editTimes,
      serverTime: new Date().toISOString(),
      quotesOptIn: row.optInAt !== null,
      optInAt: row.optInAt?.toISOString() ?? null,
    };
  }

  updateProfile(userId: string, update: UpdateProfileDto): Promise<void> {
    return this.database.runInTransaction(async (client) => {
      const { rows } = await client.query<PreferenceRow>(
        `SELECT preferences, edit_times AS "editTimes" FROM users WHERE id = $1 FOR NO KEY UPDATE`,
        [userId],
      );
      const [row] = rows;
      if (!row) return;
      const { values, editTimes } = mergeEdits(
        {
          values: pickFields(DEFAULT_PREFERENCES, row.preferences),
          editTimes: row.editTimes,
        },
        update,
        Date.now(),
      );
      await client.query(
        'UPDATE users SET preferences = $2, edit_times = $3 WHERE id = $1',
        [userId, values, editTimes],
      );
    });
  }
}
