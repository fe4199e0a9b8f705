import type { Type } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { HealthModule } from './health/health.module';
import { HotspotsModule } from './hotspots/hotspots.module';
import { PagesModule } from './pages/pages.module';
import { PasswordResetModule } from './password-reset/password-reset.module';
import { PlacesModule } from './places/places.module';
import { PlannedRoutesModule } from './planned-routes/planned-routes.module';
import { ProfileModule } from './profile/profile.module';
import { QuotesModule } from './quotes/quotes.module';
import { RegionsModule } from './regions/regions.module';
import { RoutesModule } from './routes/routes.module';
import { TripsModule } from './trips/trips.module';

export const FEATURE_MODULES: Type[] = [
  AccountModule,
  HealthModule,
  HotspotsModule,
  PagesModule,
  PasswordResetModule,
  PlacesModule,
  PlannedRoutesModule,
  ProfileModule,
  QuotesModule,
  RegionsModule,
  RoutesModule,
  TripsModule,
];
