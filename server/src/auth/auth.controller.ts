import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { Public } from '../common/public.decorator';
import { AuthRateLimit } from '../common/rate-limits';
import { AuthService } from './auth.service';
import { ClientAddress } from './client-address.decorator';
import {
  RefreshTokenDto,
  SignInDto,
  SignUpDto,
  TokenPairDto,
} from './dto/auth.dto';
import { SessionsService } from './sessions.service';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('signup')
  @AuthRateLimit()
  @ApiCreatedResponse({ type: TokenPairDto })
  signUp(
    @Body() credentials: SignUpDto,
    @ClientAddress() clientAddress: string,
  ): Promise<TokenPairDto> {
    return this.auth.signUp(credentials, clientAddress);
  }

  @Post('signin')
  @AuthRateLimit()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: TokenPairDto })
  signIn(
    @Body() credentials: SignInDto,
    @ClientAddress() clientAddress: string,
  ): Promise<TokenPairDto> {
    return this.auth.signIn(credentials, clientAddress);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: TokenPairDto })
  refreshSession(
    @Body() body: RefreshTokenDto,
    @ClientAddress() clientAddress: string,
  ): Promise<TokenPairDto> {
    return this.sessions.refreshSession(body.refreshToken, clientAddress);
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@Body() body: RefreshTokenDto): Promise<void> {
    return this.sessions.endSession(body.refreshToken);
  }
}
