import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsIn, IsOptional, MaxLength, ValidateIf } from 'class-validator';
import { MAX_PASSWORD_LENGTH, MAX_TOKEN_LENGTH } from '@rules/account';
import { EmailDto } from '../../auth/dto/auth.dto';

export class DeletionFormDto extends EmailDto {
  @ApiPropertyOptional({ maxLength: MAX_PASSWORD_LENGTH })
  @ValidateIf((_form, value) => value !== undefined)
  @MaxLength(MAX_PASSWORD_LENGTH)
  password?: string;

  @ApiPropertyOptional({
    maxLength: MAX_TOKEN_LENGTH,
    description: 'An emailed code, in place of `password`.',
  })
  @ValidateIf((_form, value) => value !== undefined)
  @MaxLength(MAX_TOKEN_LENGTH)
  code?: string;

  @ApiPropertyOptional({ enum: ['sendCode'] })
  @IsOptional()
  @IsIn(['sendCode'])
  intent?: 'sendCode';
}
