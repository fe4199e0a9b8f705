const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl({ hostname }: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(hostname);
}
