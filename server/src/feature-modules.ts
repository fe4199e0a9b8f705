import type { Type } from '@nestjs/common';
import { HealthModule } from './health/health.module';

export const FEATURE_MODULES: Type[] = [HealthModule];
