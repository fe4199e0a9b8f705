import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ClientAddress } from '../auth/client-address.decorator';
import {
  ConfirmPasswordResetDto,
  EmailDto,
  TokenPairDto,
} from '../auth/dto/auth.dto';
import { Public } from '../common/public.decorator';
import { AuthRateLimit } from '../common/rate-limits';
import { PasswordResetService } from './password-reset.service';

@Public()
@Controller('auth/password-reset')
export class PasswordResetController {
  constructor(private readonly passwordReset: PasswordResetService) {}

  @Post()
  @AuthRateLimit()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'Whether or not the account exists.' })
  requestReset(
    @Body() { email }: EmailDto,
    @ClientAddress() clientAddress: string,
  ): Promise<void> {
    return this.passwordReset.requestReset(email, clientAddress);
  }

  @Post('confirm')
  @AuthRateLimit()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: TokenPairDto })
  confirmReset(
    @Body() body: ConfirmPasswordResetDto,
    @ClientAddress() clientAddress: string,
  ): Promise<TokenPairDto> {
    return this.passwordReset.confirmReset(body, clientAddress);
  }
}
