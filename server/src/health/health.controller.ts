import { Controller, Get } from '@nestjs/common';
import {
  type HealthCheckResult,
  HealthCheckService,
  type HealthIndicatorResult,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { z } from 'zod';

import { Public, Returns } from '../common/route.decorators.js';
import { DatabaseService } from '../database/database.service.js';

@Controller('health')
@Public()
export class HealthController {
  constructor(
    private readonly database: DatabaseService,
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
  ) {}

  @Get()
  @Returns(z.looseObject({ status: z.literal('ok') }).meta({ id: 'Health' }))
  checkHealth(): Promise<HealthCheckResult> {
    return this.health.check([() => this.checkDatabase()]);
  }

  private checkDatabase(): Promise<HealthIndicatorResult> {
    const indicator = this.indicators.check('database');
    return this.database.query('SELECT 1').then(
      () => indicator.up(),
      () => indicator.down(),
    );
  }
}
