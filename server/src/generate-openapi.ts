import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module';
import { ErrorDto } from './common/api-error';
import { exitWithError } from './common/exit-with-error';
import { SERVER_DIRECTORY } from './config/server-directory';

const DOCUMENT_PATH = join(SERVER_DIRECTORY, 'openapi.json');

async function createDocumentText(): Promise<string> {
  // With `preview: true` Nest instantiates no provider, so `DATABASE_URL` is not required.
  const app = await NestFactory.create(AppModule, {
    preview: true,
    abortOnError: false,
    logger: false,
  });
  const baseDocument = new DocumentBuilder()
    .setTitle('Fairmile API')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'An error',
      type: ErrorDto,
    })
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument);
  return `${JSON.stringify(document, null, 2)}\n`;
}

async function generateDocument(): Promise<void> {
  const documentText = await createDocumentText();
  if (!process.argv.includes('--check')) {
    return writeFile(DOCUMENT_PATH, documentText);
  }
  if (documentText !== (await readFile(DOCUMENT_PATH, 'utf8'))) {
    throw new Error(
      'server/openapi.json is stale; run "npm run generate:api-types"',
    );
  }
}

generateDocument().catch(exitWithError);
