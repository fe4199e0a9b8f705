import { Command, CommandRunner } from 'nest-commander';
import { RestoreRepository } from './restore.repository';

@Command({
  name: 'finish-restore',
  description:
    'After restoring a backup: end all sessions, suspend all quote consents, and make phones upload their data again',
})
export class FinishRestoreCommand extends CommandRunner {
  constructor(private readonly restores: RestoreRepository) {
    super();
  }

  async run(): Promise<void> {
    const sessionCount = await this.restores.recordRestore();
    process.stdout.write(
      `Sessions ended: ${sessionCount}. Quote consents are suspended. Phones upload what the backup lacks at their next sign-in.\n` +
        'Run delete-accounts with the ids of the accounts that were deleted after the backup, and erase-lost-submissions with the submissionId values in the log.\n',
    );
  }
}
