const HTTPS = /^https:\/\/[^/]/i;
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

export function assertSecureAddress(apiUrl: string): void {
  if (HTTPS.test(apiUrl) || LOOPBACK.test(apiUrl)) return;
  throw new Error(
    `This build needs an https address in EXPO_PUBLIC_API_URL, and has "${apiUrl}".`,
  );
}

/** A template tag that keeps each id inside its own part of the path. */
export function path(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw({ raw: parts }, ...ids.map(encodeURIComponent));
}

/** Puts a path, such as /media/crest.png, under a base. A whole address stays as it is. */
export function resolveAddress(base: string, address: string): string {
  return address.startsWith("/") ? base.replace(/\/$/, "") + address : address;
}
