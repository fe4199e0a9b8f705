import { CommandFactory } from 'nest-commander';
import { CliModule } from './cli.module';
import { exitWithError } from './common/exit-with-error';
import { loadConfig } from './config/app-config';

async function runCli(): Promise<void> {
  // npm runs a script in the package's directory; paths are relative to the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');
  // A statement of an import can run for minutes, or wait for another import's lock.
  const config = loadConfig({ ...process.env, DATABASE_QUERY_TIMEOUT_MS: '0' });
  await CommandFactory.run(CliModule.forRoot(config), {
    cliName: 'cli',
    logger: false,
    abortOnError: false,
    serviceErrorHandler: (error) => {
      throw error;
    },
  });
}

runCli().catch(exitWithError);
