import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsIn, IsOptional, IsString } from 'class-validator';
import { EmailDto } from '../../auth/dto/auth.dto';

export class DeletionFormDto extends EmailDto {
  @ApiPropertyOptional()
  @IsOptional()
  @IsString()
  password?: string;

  @ApiPropertyOptional({
    description: 'An emailed code, in place of `password`.',
  })
  @IsOptional()
  @IsString()
  code?: string;

  @ApiPropertyOptional({ enum: ['sendCode'] })
  @IsOptional()
  @IsIn(['sendCode'])
  intent?: 'sendCode';
}
