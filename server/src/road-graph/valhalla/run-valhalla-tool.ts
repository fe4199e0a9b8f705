import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const VALHALLA_CLI_PATH = join(
  dirname(require.resolve('@valhallajs/valhallajs')),
  'bin',
  'valhalla-cli.js',
);
const LOG_TAIL_LENGTH = 1_000;

export async function runValhallaTool(
  tool: 'valhalla_build_tiles' | 'valhalla_add_predicted_traffic',
  config: object,
  inputPath: string,
): Promise<void> {
  const child = spawn(
    join(await getToolDirectory(), tool),
    ['--inline-config', JSON.stringify(config), inputPath],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  let logTail = '';
  child.stderr.on('data', (chunk: Buffer) => {
    logTail = (logTail + chunk.toString()).slice(-LOG_TAIL_LENGTH);
  });
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(
      `${tool} failed with ${signal ?? `exit code ${exitCode}`}:\n${logTail}`,
    );
  }
}

/** `valhalla-cli.js` exits with 0 when a signal kills the tool, so it is used only to resolve the binary's directory. */
async function getToolDirectory(): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [
    VALHALLA_CLI_PATH,
    'print_bin_path',
  ]);
  return stdout.trim();
}
