import { isLoopbackUrl } from '../common/is-loopback-url';

const SMTP_TIMEOUT_MS = '15000';

/** An unescaped `/`, `?` or `#` in the password would make the user name the host. */
const SMTP_URL_PATTERN = /^smtps?:\/\/[^/?#]+([/?#][^@]*)?$/;

export function isValidSmtpUrl(text: string): boolean {
  return SMTP_URL_PATTERN.test(text) && URL.canParse(text);
}

/** Nodemailer reads its options from the URL's query; those that the operator set prevail. */
export function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  // A local relay usually offers STARTTLS with a self-signed certificate, which would be refused.
  // Elsewhere, the password and the code would go out unencrypted if STARTTLS were not offered.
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
