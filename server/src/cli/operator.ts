import { NestFactory } from '@nestjs/core';

import { AppModule } from '../app.module.js';
import { parseConfig } from '../config/config.js';
import { runOperatorCommand } from './operator-commands.js';

const app = await NestFactory.createApplicationContext(
  AppModule.register(parseConfig(process.env)),
  { logger: ['error'] },
);
try {
  console.log(await runOperatorCommand(app, process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
} finally {
  await app.close();
}
