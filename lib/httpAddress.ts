const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/** Where calls go, or null in a build with no usable server. Outside development, plain HTTP never leaves the device. */
export function serverAddress(
  setting: string | undefined,
  pageOrigin: string | undefined,
  development: boolean,
): string | null {
  const address = setting?.trim() || pageOrigin || '';
  return address.startsWith('https://') ||
    LOOPBACK.test(address) ||
    (development && address.startsWith('http://'))
    ? address
    : null;
}
