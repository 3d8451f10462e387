// Writes openapi.json, or with --check fails when it is out of date.
import { readFile, writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { AppModule } from '../src/app.module.js';
import { createDevConfig } from './dev-config.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

const app = await NestFactory.create(AppModule.register(createDevConfig({})), {
  preview: true,
  logger: ['error'],
});
const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder().setTitle('Mizuito API').setVersion('1').addBearerAuth().build(),
  { operationIdFactory: (_controllerName, methodName) => methodName },
);
const json = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_FILE, json);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== json) {
  console.error('openapi.json is out of date; run `npm run openapi`.');
  process.exitCode = 1;
}
