import { Body, Controller, Get, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../common/current-user-id.decorator';
import { GrantQuoteConsentDto, QuoteConsentDto } from './dto/quote-consent.dto';
import { QuoteConsentService } from './quote-consent.service';

@Controller('quote-consent')
export class QuoteConsentController {
  constructor(private readonly consent: QuoteConsentService) {}

  @Get()
  @ApiOkResponse({ type: QuoteConsentDto })
  getConsent(@CurrentUserId() userId: string): Promise<QuoteConsentDto> {
    return this.consent.getConsent(userId);
  }

  @Put()
  @ApiOkResponse({ type: QuoteConsentDto })
  grantConsent(
    @CurrentUserId() userId: string,
    @Body() grant: GrantQuoteConsentDto,
  ): Promise<QuoteConsentDto> {
    return this.consent.grantConsent(userId, grant);
  }
}
