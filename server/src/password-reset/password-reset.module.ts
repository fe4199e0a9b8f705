import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { MailModule } from '../mail/mail.module';
import { PasswordResetController } from './password-reset.controller';
import { PasswordResetService } from './password-reset.service';
import { ResetCodesRepository } from './reset-codes.repository';
import { ResetCodesService } from './reset-codes.service';

@Module({
  imports: [AuthModule, MailModule],
  controllers: [PasswordResetController],
  providers: [PasswordResetService, ResetCodesService, ResetCodesRepository],
  exports: [ResetCodesService],
})
export class PasswordResetModule {}
