import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';

import { AppModule } from './app.module.js';
import { logRequest } from './common/logging.js';
import type { Config } from './config/config.js';
import type { PurchaseVerifier } from './plans/purchase-verifier.js';
import { MAX_PUSH_BYTES } from './sync/sync.schemas.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export async function createApp(
  config: Config,
  purchaseVerifier?: PurchaseVerifier,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config, purchaseVerifier),
    {
      bodyParser: false,
      logger: new ConsoleLogger({ json: true, logLevels: [config.LOG_LEVEL] }),
    },
  );
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.set('etag', false);
  app.use(logRequest, helmet(), disableCaching, compression());
  app.enableCors({
    origin: config.CORS_ORIGINS.includes('*') ? '*' : config.CORS_ORIGINS,
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.useBodyParser('json', { limit: MAX_PUSH_BYTES });
  return app;
}
