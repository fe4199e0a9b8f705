import { ApiProperty } from '@nestjs/swagger';
import { IsString, Length } from 'class-validator';
import {
  isValidEmail,
  isValidPassword,
  isValidResetCode,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '@rules/account';
import { SatisfiesRule } from '../../common/satisfies-rule.decorator';

export class EmailDto {
  @ApiProperty({ format: 'email', maxLength: MAX_EMAIL_LENGTH })
  @SatisfiesRule(isValidEmail, 'email must be an email address')
  email!: string;
}

export class SignInDto extends EmailDto {
  @ApiProperty({ maxLength: MAX_PASSWORD_LENGTH })
  @Length(1, MAX_PASSWORD_LENGTH)
  password!: string;
}

export class SignUpDto extends EmailDto {
  @ApiProperty({
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  })
  @SatisfiesRule(
    isValidPassword,
    `password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
  )
  password!: string;
}

export class ConfirmPasswordResetDto extends SignUpDto {
  @ApiProperty()
  @SatisfiesRule(isValidResetCode, `code must have ${RESET_CODE_LENGTH} digits`)
  code!: string;
}

export class RefreshTokenDto {
  @ApiProperty()
  @IsString()
  refreshToken!: string;
}

export class TokenPairDto {
  @ApiProperty({ description: 'A JWT whose `sub` is the user id.' })
  accessToken!: string;

  @ApiProperty()
  refreshToken!: string;
}
