import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../testing/test-server';
import { JobRunner } from './job-runner';

const server = setUpTestServer();

function runOnNewInstance(
  jobName: string,
  job: () => Promise<void>,
): Promise<void> {
  return new JobRunner(server.database).runOncePer('hour', jobName, job);
}

it('runs a job once when several instances trigger it concurrently', async () => {
  const job = vi.fn(async () => {});

  await Promise.all([1, 2, 3].map(() => runOnNewInstance('concurrent', job)));

  expect(job).toHaveBeenCalledOnce();
});

it('skips a job that another instance has just finished', async () => {
  const job = vi.fn(async () => {});

  await runOnNewInstance('sequential', job);
  await runOnNewInstance('sequential', job);

  expect(job).toHaveBeenCalledOnce();
});

it('runs an hourly job again 59 minutes after its last start', async () => {
  const job = vi.fn(async () => {});
  await runOnNewInstance('periodic', job);
  await server.database.query(
    "UPDATE job_runs SET started_at = started_at - interval '59 minutes'",
  );

  await runOnNewInstance('periodic', job);

  expect(job).toHaveBeenCalledTimes(2);
});
