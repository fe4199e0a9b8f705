import { execFile, type PromiseWithChild } from 'node:child_process';
import { promisify } from 'node:util';
import type { Environment } from '../config/app-config';
import { SERVER_DIRECTORY } from '../config/server-directory';

/** Runs cli.ts as its own process. Rejects with `code` and `stderr` when it fails. */
export function runCli(
  environment: Environment,
  commandArguments: string[],
): PromiseWithChild<{ stdout: string; stderr: string }> {
  return promisify(execFile)(
    process.execPath,
    ['-r', '@swc-node/register', 'src/cli.ts', ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { PATH: process.env.PATH, ...environment } },
  );
}
