import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../config/app-config';
import { SERVER_DIRECTORY } from '../config/server-directory';
import { TEST_ENVIRONMENT } from './test-environment';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Returns the accumulated stdout and stderr. */
  getOutput: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs main.ts as its own process. Rejects with the output if it exits before listening. */
export function startServerProcess(
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['-r', '@swc-node/register', 'src/main.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
    },
  );
  const closed = once(child, 'close');
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await closed;
  };

  let output = '';
  return new Promise((resolve, reject) => {
    const appendOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      const url = chunk.toString().match(/Listening on (http:[^"]+)"/)?.[1];
      if (url) resolve({ url, child, getOutput: () => output, stop });
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('close', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}: ${output}`)),
    );
  });
}
