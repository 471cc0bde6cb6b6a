import { resolveApiUrl } from './apiUrl';

describe('resolveApiUrl', () => {
  it.each([
    ['ios', 'http://localhost:3000'],
    ['android', 'http://10.0.2.2:3000'],
  ])('points an unconfigured %s development build at its host', (platform, expectedUrl) => {
    expect(resolveApiUrl({ configuredUrl: '', isDevelopment: true, platform })).toBe(expectedUrl);
  });

  it('accepts a LAN address in development', () => {
    const configuredUrl = 'http://192.168.1.20:3000';
    expect(resolveApiUrl({ configuredUrl, isDevelopment: true, platform: 'ios' })).toBe(
      configuredUrl,
    );
  });

  it('drops a trailing slash', () => {
    const configuredUrl = 'https://api.example.com/';
    expect(resolveApiUrl({ configuredUrl, isDevelopment: false, platform: 'ios' })).toBe(
      'https://api.example.com',
    );
  });

  it.each([undefined, 'http://api.example.com'])('refuses %s in a release', (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, isDevelopment: false, platform: 'ios' })).toThrow(
      'https://',
    );
  });
});
