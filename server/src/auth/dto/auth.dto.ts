import { ApiProperty } from '@nestjs/swagger';
import { Length, MaxLength } from 'class-validator';
import {
  isValidEmail,
  isValidPassword,
  isValidResetCode,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TOKEN_LENGTH,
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
  @ApiProperty({ maxLength: MAX_TOKEN_LENGTH })
  @SatisfiesRule(isValidResetCode, `code must have ${RESET_CODE_LENGTH} digits`)
  @MaxLength(MAX_TOKEN_LENGTH)
  code!: string;
}

export class RefreshTokenDto {
  @ApiProperty({ maxLength: MAX_TOKEN_LENGTH })
  @MaxLength(MAX_TOKEN_LENGTH)
  refreshToken!: string;
}

export class TokenPairDto {
  @ApiProperty({ description: 'A JWT whose `sub` is the user id.' })
  accessToken!: string;

  @ApiProperty()
  refreshToken!: string;

  @ApiProperty({
    type: String,
    format: 'date-time',
    nullable: true,
    description:
      'The latest restore from a backup. When it changes, a client uploads its data again.',
  })
  restoredAt!: string | null;
}
