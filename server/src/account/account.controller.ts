import { pipeline } from 'node:stream/promises';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Res,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { ClientAddress } from '../auth/client-address.decorator';
import { CurrentUserId } from '../common/current-user-id.decorator';
import { AuthRateLimit } from '../common/rate-limits';
import { AccountService } from './account.service';
import { DeleteAccountDto, ExportDto } from './dto/account.dto';
import { ExportLimiter } from './export-limiter';
import { ExportService } from './export.service';

/**
 * An export whose client reads nothing for `EXPORT_IDLE_TIMEOUT_MS` is aborted, which frees its
 * `ExportLimiter` slot.
 */
const EXPORT_IDLE_TIMEOUT_MS = 30_000;

@Controller()
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly dataExport: ExportService,
    private readonly exportLimiter: ExportLimiter,
  ) {}

  /** `pipeline` destroys `response` on an error, so that the client can detect a truncated body. */
  @Get('export')
  @ApiOkResponse({ type: ExportDto })
  exportData(
    @CurrentUserId() userId: string,
    @Res() response: Response,
  ): Promise<void> {
    return this.exportLimiter.runWithinLimits(userId, () => {
      response.attachment('fairmile-export.json');
      response.setTimeout(EXPORT_IDLE_TIMEOUT_MS, () => response.destroy());
      return pipeline(this.dataExport.streamExport(userId), response);
    });
  }

  @Delete('account')
  @AuthRateLimit()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(
    @CurrentUserId() userId: string,
    @Body() { password }: DeleteAccountDto,
    @ClientAddress() clientAddress: string,
  ): Promise<void> {
    return this.account.deleteAccount(userId, password, clientAddress);
  }
}
