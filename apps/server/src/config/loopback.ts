const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAME_PATTERN.test(new URL(url).hostname);
}
