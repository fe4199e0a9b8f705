import { Logger } from '@nestjs/common';
import { exitWithError } from './common/exit-with-error';
import { loadConfig } from './config/app-config';
import { createApp } from './create-app';
import { FEATURE_MODULES } from './feature-modules';

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const app = await createApp(config, FEATURE_MODULES);
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}

startServer().catch(exitWithError);
