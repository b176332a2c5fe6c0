import { parseApiUrl } from '../../src/api/api-url';

describe('parseApiUrl', () => {
  it.each([undefined, ''])('throws for %j', (apiUrl) => {
    expect(() => parseApiUrl(apiUrl, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL is not set');
  });

  it('throws for HTTP in a release build', () => {
    expect(() => parseApiUrl('http://api.example.com', { isRelease: true })).toThrow('requires HTTPS');
  });

  it('accepts HTTP in a development build', () => {
    expect(parseApiUrl('http://localhost:3000', { isRelease: false })).toBe('http://localhost:3000');
  });

  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://api.example.com/', { isRelease: true })).toBe('https://api.example.com');
  });
});
