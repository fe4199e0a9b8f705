import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { PasswordResetModule } from '../password-reset/password-reset.module';
import { DeletionFormService } from './deletion-form.service';
import { PagesController } from './pages.controller';

@Module({
  imports: [AuthModule, PasswordResetModule],
  controllers: [PagesController],
  providers: [DeletionFormService],
})
export class PagesModule {}
