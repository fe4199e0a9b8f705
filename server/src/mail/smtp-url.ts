import { isLoopbackUrl } from '../common/is-loopback-url';

const SMTP_TIMEOUT_MS = '15000';

/** Adds Nodemailer's options as query parameters. Parameters that `smtpUrl` already has take precedence. */
export function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  // `ignoreTLS` applies on loopback, where a relay's self-signed certificate would fail validation.
  // `requireTLS` prevents a plaintext fallback on other hosts when STARTTLS is not offered.
  const tlsOption = isLoopbackUrl(url) ? 'ignoreTLS' : 'requireTLS';
  url.search = new URLSearchParams({
    [tlsOption]: 'true',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return url.href;
}
