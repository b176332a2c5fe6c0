/** Returns the validated value of `EXPO_PUBLIC_API_URL`, without a trailing slash. */
export function parseApiUrl(apiUrl: string | undefined, { isRelease }: { isRelease: boolean }): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  if (isRelease && !apiUrl.startsWith('https://'))
    throw new Error(`A release build requires HTTPS: EXPO_PUBLIC_API_URL=${apiUrl}`);
  return apiUrl.replace(/\/+$/, '');
}
