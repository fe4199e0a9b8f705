import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';

import { InputError, runCommand } from '../commands/runCommand';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const KILL_TIMEOUT_MS = 5000;

interface Stoppable {
  stop(): Promise<unknown>;
}

async function stopProcess(
  child: ChildProcess,
  exited: Promise<unknown>,
): Promise<void> {
  child.kill('SIGTERM');
  const timer = setTimeout(() => child.kill('SIGKILL'), KILL_TIMEOUT_MS);
  await exited;
  clearTimeout(timer);
}

/** Tracks servers and child processes so that `stopAll` can stop them before the command exits. */
export class Supervisor {
  private readonly resources: Stoppable[] = [];

  add<Resource extends Stoppable>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  /** Runs Node with `args`; rejects when the process fails. */
  async runNode(
    name: string,
    args: string[],
    options: SpawnOptions,
  ): Promise<void> {
    const child = spawn(process.execPath, args, {
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
    });
    const exited = once(child, 'exit');
    this.add({ stop: () => stopProcess(child, exited) });
    const [exitCode, signal] = await exited;
    if (exitCode !== 0)
      throw new InputError(
        `${name} exited with ${signal ?? `status ${exitCode}`}`,
      );
  }

  /** Calls `stop` on each resource, in reverse order of the `add` calls. */
  async stopAll(): Promise<void> {
    for (
      let resource = this.resources.pop();
      resource;
      resource = this.resources.pop()
    ) {
      await resource.stop().catch(console.error);
    }
  }
}

/** Runs `main` until it settles or one of `STOP_SIGNALS` arrives, then calls `stopAll` and exits. */
export async function runSupervised(
  main: (supervisor: Supervisor) => Promise<void>,
): Promise<never> {
  const supervisor = new Supervisor();
  // The listeners use `on` instead of `once`, because Ctrl-C delivers SIGINT twice: from npm and
  // from the terminal.
  const signaled = new Promise<void>((resolve) =>
    STOP_SIGNALS.forEach((signal) => process.on(signal, () => resolve())),
  );
  await runCommand(() => Promise.race([main(supervisor), signaled]));
  await supervisor.stopAll();
  process.exit();
}
