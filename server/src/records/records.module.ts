import { Module } from '@nestjs/common';

import { RecordsRepository } from './records.repository.js';
import { ScopesRepository } from './scopes.repository.js';

@Module({
  providers: [RecordsRepository, ScopesRepository],
  exports: [RecordsRepository, ScopesRepository],
})
export class RecordsModule {}
