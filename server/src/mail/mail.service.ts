import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { addDefaultOptions } from './smtp-url';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

@Injectable()
export class MailService {
  private readonly transport: Transporter | null;

  constructor(@InjectConfig() { SMTP_URL, MAIL_FROM }: AppConfig) {
    this.transport = SMTP_URL
      ? createTransport(addDefaultOptions(SMTP_URL), { from: MAIL_FROM })
      : null;
  }

  isConfigured(): boolean {
    return this.transport !== null;
  }

  async sendMail(mail: Mail): Promise<void> {
    if (!this.transport) throw new Error('SMTP_URL is not set');
    await this.transport.sendMail(mail);
  }
}
