import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { type AppConfig, InjectConfig } from '../config/app-config';
import { addDefaultOptions } from './smtp-url';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface SmtpError extends NodeJS.ErrnoException {
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Replaces an `error` that quotes the SMTP server's `response`, which usually contains the recipient's address. */
function redactSmtpResponse(error: SmtpError): Error {
  if (error.response === undefined) return error;
  const message = `The SMTP server returned ${error.responseCode} for ${error.command}`;
  return Object.assign(new Error(message), { code: error.code });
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
    await this.transport.sendMail(mail).catch((error: SmtpError) => {
      throw redactSmtpResponse(error);
    });
  }
}
