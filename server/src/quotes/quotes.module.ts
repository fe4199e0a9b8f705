import { Module } from '@nestjs/common';
import { InsurersModule } from '../insurers/insurers.module';
import { TripsModule } from '../trips/trips.module';
import { QuoteConsentController } from './quote-consent.controller';
import { QuoteConsentRepository } from './quote-consent.repository';
import { QuoteConsentService } from './quote-consent.service';
import { QuoteRequestsController } from './quote-requests.controller';
import { QuoteRequestsRepository } from './quote-requests.repository';
import { QuoteRequestsService } from './quote-requests.service';

@Module({
  imports: [InsurersModule, TripsModule],
  controllers: [QuoteConsentController, QuoteRequestsController],
  providers: [
    QuoteConsentRepository,
    QuoteConsentService,
    QuoteRequestsRepository,
    QuoteRequestsService,
  ],
})
export class QuotesModule {}
