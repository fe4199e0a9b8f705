import { Module } from '@nestjs/common';
import { UsersRepository } from '../auth/users.repository';
import { DeleteAccountsCommand } from './delete-accounts.command';
import { EraseLostSubmissionsCommand } from './erase-lost-submissions.command';
import { FinishRestoreCommand } from './finish-restore.command';
import { RestoreRepository } from './restore.repository';

/** Provides `UsersRepository` itself, because `AuthModule` requires `JWT_SECRET`. */
@Module({
  providers: [
    DeleteAccountsCommand,
    EraseLostSubmissionsCommand,
    FinishRestoreCommand,
    RestoreRepository,
    UsersRepository,
  ],
})
export class RestoreModule {}
