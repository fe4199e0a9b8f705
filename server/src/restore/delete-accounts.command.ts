import { Command, CommandRunner } from 'nest-commander';
import { UsersRepository } from '../auth/users.repository';
import { UUID_PATTERN } from '../common/wire-formats';

@Command({
  name: 'delete-accounts',
  arguments: '<user-ids...>',
  description:
    'Delete accounts by id, such as the deletedUserId values in the log',
})
export class DeleteAccountsCommand extends CommandRunner {
  constructor(private readonly users: UsersRepository) {
    super();
  }

  async run(userIds: string[]): Promise<void> {
    const invalidId = userIds.find((userId) => !UUID_PATTERN.test(userId));
    if (invalidId !== undefined)
      throw new Error(`user-ids must be UUIDs, received "${invalidId}"`);
    let deletedCount = 0;
    for (const userId of userIds) {
      if (await this.users.deleteUser(userId)) deletedCount++;
    }
    process.stdout.write(
      `Accounts deleted: ${deletedCount}. Not found: ${userIds.length - deletedCount}.\n`,
    );
  }
}
