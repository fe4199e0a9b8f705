import { CommandFactory } from 'nest-commander';
import { CliModule } from './cli.module';
import { exitWithError } from './common/exit-with-error';

async function runCli(): Promise<void> {
  // npm runs scripts in the package directory, but file arguments are relative to `INIT_CWD`.
  process.chdir(process.env.INIT_CWD ?? '.');
  // Commands disable `DATABASE_QUERY_TIMEOUT_MS`, because one import statement can run for minutes.
  process.env.DATABASE_QUERY_TIMEOUT_MS = '0';
  await CommandFactory.run(CliModule, {
    cliName: 'cli',
    logger: false,
    abortOnError: false,
    serviceErrorHandler: (error) => {
      throw error;
    },
  });
}

runCli().catch(exitWithError);
