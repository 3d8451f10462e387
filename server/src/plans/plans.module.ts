import { type DynamicModule, Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.js';
import { PlansController } from './plans.controller.js';
import { PlansService } from './plans.service.js';
import { PURCHASE_VERIFIER, type PurchaseVerifier } from './purchase-verifier.js';

@Module({ imports: [UsersModule], controllers: [PlansController], providers: [PlansService] })
export class PlansModule {
  static register(verifier: PurchaseVerifier | null): DynamicModule {
    return { module: PlansModule, providers: [{ provide: PURCHASE_VERIFIER, useValue: verifier }] };
  }
}
