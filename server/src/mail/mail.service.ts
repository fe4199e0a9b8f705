import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { AppConfig } from '../config/app-config';

const SMTP_TIMEOUT_MS = '15000';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Nodemailer reads its options from the URL's query; those that the operator set prevail. */
function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    // Without it, a reset code goes out unencrypted whenever STARTTLS is not offered.
    requireTLS: String(!LOOPBACK_HOSTS.includes(url.hostname)),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  url.search = new URLSearchParams({
    ...defaults,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return url.href;
}

@Injectable()
export class MailService {
  private readonly transport: Transporter | null;

  constructor({ SMTP_URL, MAIL_FROM }: AppConfig) {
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
