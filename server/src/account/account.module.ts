import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { PlannedRoutesModule } from '../planned-routes/planned-routes.module';
import { ProfileModule } from '../profile/profile.module';
import { TripsModule } from '../trips/trips.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { ExportLimiter } from './export-limiter';
import { ExportRepository } from './export.repository';
import { ExportService } from './export.service';

@Module({
  imports: [AuthModule, ProfileModule, TripsModule, PlannedRoutesModule],
  controllers: [AccountController],
  providers: [AccountService, ExportLimiter, ExportService, ExportRepository],
})
export class AccountModule {}
