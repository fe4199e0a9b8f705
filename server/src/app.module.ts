import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module';
import { AreaNamesModule } from './area-names/area-names.module';
import { AccessTokenGuard } from './auth/access-token.guard';
import { AuthModule } from './auth/auth.module';
import { ApiErrorFilter } from './common/api-error.filter';
import { JsonBodyInterceptor } from './common/json-body.interceptor';
import { createLoggerOptions } from './common/logger-options';
import { createThrottlerOptions } from './common/rate-limits';
import { validationPipe } from './common/validation.pipe';
import { appConfig } from './config/app-config';
import { AppConfigModule } from './config/app-config.module';
import { DatabaseModule } from './database/database.module';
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
import { TripVerificationModule } from './trip-verification/trip-verification.module';
import { TripsModule } from './trips/trips.module';

@Module({
  imports: [
    AppConfigModule,
    DatabaseModule,
    LoggerModule.forRootAsync({
      inject: [appConfig.KEY],
      useFactory: createLoggerOptions,
    }),
    ScheduleModule.forRoot(),
    ThrottlerModule.forRootAsync({
      inject: [appConfig.KEY],
      useFactory: createThrottlerOptions,
    }),

    AccountModule,
    AreaNamesModule,
    AuthModule,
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
    TripVerificationModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: JsonBodyInterceptor },
    { provide: APP_PIPE, useValue: validationPipe },
    // `ThrottlerGuard` counts by `request.userId`, so `AccessTokenGuard` must precede it.
    { provide: APP_GUARD, useClass: AccessTokenGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
  ],
})
export class AppModule {}
