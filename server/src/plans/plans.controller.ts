import { Body, Controller, Get, Post } from '@nestjs/common';

import { Authenticated, CurrentUser, Returns } from '../common/route.decorators.js';
import type { User } from '../users/users.schemas.js';
import {
  type PlanStatus,
  planStatusSchema,
  type PurchaseRequest,
  purchaseRequestSchema,
} from './plans.schemas.js';
import { PlansService } from './plans.service.js';

@Controller('plan')
@Authenticated()
export class PlansController {
  constructor(private readonly plans: PlansService) {}

  @Get()
  @Returns(planStatusSchema)
  getPlan(@CurrentUser() user: User): PlanStatus {
    return this.plans.getPlan(user);
  }

  @Post('purchase')
  @Returns(planStatusSchema)
  purchasePlan(
    @CurrentUser() user: User,
    @Body({ schema: purchaseRequestSchema }) body: PurchaseRequest,
  ): Promise<PlanStatus> {
    return this.plans.purchasePlan(user, body);
  }
}
