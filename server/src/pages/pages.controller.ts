import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  UseFilters,
} from '@nestjs/common';
import { ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { ClientAddress } from '../auth/client-address.decorator';
import { Public } from '../common/public.decorator';
import { AuthRateLimit } from '../common/rate-limits';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { DeletionFormFilter } from './deletion-form.filter';
import { DeletionFormService } from './deletion-form.service';
import { renderDeletionForm } from './deletion-pages';
import { DeletionFormDto } from './dto/deletion-form.dto';
import { renderPrivacyPage } from './privacy-page';

/**
 * `PagesController` serves the privacy and account deletion pages that the app stores require,
 * without scripts or cookies.
 */
@Public()
@Controller()
@ApiOkResponse({ content: { 'text/html': { schema: { type: 'string' } } } })
export class PagesController {
  constructor(
    private readonly deletionForm: DeletionFormService,
    @InjectConfig() private readonly config: AppConfig,
  ) {}

  @Get('privacy')
  getPrivacyPage(): string {
    return renderPrivacyPage(this.config);
  }

  @Get('delete-account')
  getDeletionForm(): string {
    return renderDeletionForm();
  }

  @Post('delete-account')
  @AuthRateLimit()
  @HttpCode(HttpStatus.OK)
  @UseFilters(DeletionFormFilter)
  @ApiConsumes('application/x-www-form-urlencoded')
  submitDeletionForm(
    @Body() form: DeletionFormDto,
    @ClientAddress() clientAddress: string,
  ): Promise<string> {
    return this.deletionForm.submitForm(form, clientAddress);
  }
}
