import { InputError } from '../commands/runCommand';
import { startLoopbackServer } from '../insurers/startLoopbackServer';

/** Returns `port`, or a free port for 0, once it is known to be unused. */
export async function probePort(port: number): Promise<number> {
  const probe = await startLoopbackServer(() => undefined, port).catch(() => {
    throw new InputError(
      `Port ${port} is in use. Is npm run dev already running?`,
    );
  });
  await probe.stop();
  return Number(new URL(probe.url).port);
}
