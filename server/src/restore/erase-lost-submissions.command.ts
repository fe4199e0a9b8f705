import { Command, CommandRunner } from 'nest-commander';
import { UUID_PATTERN } from '../common/wire-formats';
import { RestoreRepository, type Submission } from './restore.repository';

function parseSubmissionId(submissionId: string): Submission {
  const [requestId, insurerId, ...extraParts] = submissionId.split('/');
  if (UUID_PATTERN.test(requestId) && insurerId && extraParts.length === 0)
    return { requestId, insurerId };
  throw new Error(
    `submission-ids must have the form REQUEST_UUID/INSURER_ID, received "${submissionId}"`,
  );
}

@Command({
  name: 'erase-lost-submissions',
  arguments: '<submission-ids...>',
  description:
    'Queue an erasure notice for each submissionId value in the log that the database lacks',
})
export class EraseLostSubmissionsCommand extends CommandRunner {
  constructor(private readonly restores: RestoreRepository) {
    super();
  }

  async run(submissionIds: string[]): Promise<void> {
    const noticeCount = await this.restores.queueErasureNotices(
      submissionIds.map(parseSubmissionId),
    );
    process.stdout.write(`Erasure notices queued: ${noticeCount}.\n`);
  }
}
