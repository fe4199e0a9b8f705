import { InputError } from '../commands/runCommand';
import { startLoopbackServer } from '../insurers/startLoopbackServer';

/** Returns `port` after checking that it can be bound, or an ephemeral port when `port` is 0. */
export async function probePort(port: number): Promise<number> {
  const probe = await startLoopbackServer(() => undefined, port).catch(() => {
    throw new InputError(
      `Port ${port} is in use. Is npm run dev already running?`,
    );
  });
  await probe.stop();
  return Number(new URL(probe.url).port);
}
