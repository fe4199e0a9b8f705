import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../common/current-user-id.decorator';
import { CreateQuoteRequestDto } from './dto/create-quote-request.dto';
import { WithdrawalQueryDto } from './dto/quote-consent.dto';
import { QuoteRequestDto, QuoteRequestListDto } from './dto/quote-request.dto';
import { QuoteConsentService } from './quote-consent.service';
import { QuoteRequestsService } from './quote-requests.service';

@Controller('quote-requests')
export class QuoteRequestsController {
  constructor(
    private readonly requests: QuoteRequestsService,
    private readonly consent: QuoteConsentService,
  ) {}

  @Get()
  @ApiOkResponse({ type: QuoteRequestListDto })
  async listRequests(
    @CurrentUserId() userId: string,
  ): Promise<QuoteRequestListDto> {
    return { requests: await this.requests.listRequests(userId) };
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: QuoteRequestDto })
  submitRequest(
    @CurrentUserId() userId: string,
    @Body() body: CreateQuoteRequestDto,
  ): Promise<QuoteRequestDto> {
    return this.requests.submitRequest(userId, body);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'Consent is withdrawn, and every request and quote deleted.',
  })
  withdrawConsent(
    @CurrentUserId() userId: string,
    @Query() query: WithdrawalQueryDto,
  ): Promise<void> {
    return this.consent.withdrawConsent(userId, query);
  }
}
