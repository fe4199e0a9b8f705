import { Module } from '@nestjs/common';
import { InsurersModule } from '../insurers/insurers.module';
import { QuoteConsentController } from './quote-consent.controller';
import { QuoteConsentRepository } from './quote-consent.repository';
import { QuoteConsentService } from './quote-consent.service';
import { QuoteFiguresRepository } from './quote-figures.repository';
import { QuoteRequestsController } from './quote-requests.controller';
import { QuoteRequestsRepository } from './quote-requests.repository';
import { QuoteRequestsService } from './quote-requests.service';

@Module({
  imports: [InsurersModule],
  controllers: [QuoteConsentController, QuoteRequestsController],
  providers: [
    QuoteConsentRepository,
    QuoteConsentService,
    QuoteFiguresRepository,
    QuoteRequestsRepository,
    QuoteRequestsService,
  ],
})
export class QuotesModule {}
