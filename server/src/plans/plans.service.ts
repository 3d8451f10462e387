import { Inject, Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import type { User } from '../users/users.schemas.js';
import { UsersService } from '../users/users.service.js';
import type { PlanStatus, PurchaseRequest } from './plans.schemas.js';
import { PURCHASE_VERIFIER, type PurchaseVerifier } from './purchase-verifier.js';

@Injectable()
export class PlansService {
  constructor(
    @Inject(PURCHASE_VERIFIER) private readonly verifier: PurchaseVerifier | null,
    private readonly users: UsersService,
  ) {}

  getPlan({ plan, planExpiresAt }: User): PlanStatus {
    return { plan, expiresAt: planExpiresAt };
  }

  async purchasePlan(user: User, purchase: PurchaseRequest): Promise<PlanStatus> {
    if (!this.verifier) {
      throw new ApiError('purchase_unavailable', 'The server has no purchase verifier');
    }
    const granted = await this.verifier.verifyPurchase(purchase, user.id);
    if (!granted) throw new ApiError('purchase_rejected', 'planId or receipt is not valid');
    return this.getPlan(await this.users.setPlan(user, granted.plan, granted.expiresAt));
  }
}
