import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import { exitWithError } from './common/exit-with-error';
import { type AppConfig, appConfig } from './config/app-config';
import { configureApp } from './configure-app';
import { DatabaseService } from './database/database.service';

async function startServer(): Promise<void> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    bodyParser: false,
    abortOnError: false,
    logger: false,
  });
  configureApp(app);
  app.enableShutdownHooks();
  await app.get(DatabaseService).applyMigrations();

  const { PORT, HOST } = app.get<AppConfig>(appConfig.KEY);
  await app.listen(PORT, HOST);
  Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}

startServer().catch(exitWithError);
