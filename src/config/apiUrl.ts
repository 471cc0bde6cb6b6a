const DEV_SERVER_PORT = 3000;
/** The Android emulator's alias for the loopback interface of its host. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

interface BuildConfiguration {
  /** API_URL from .env, or from .env.production in a release build. */
  configuredUrl: string | undefined;
  isDevelopment: boolean;
  platform: string;
}

/** A development build without API_URL uses the dev server on the computer that hosts it. */
export function resolveApiUrl({ configuredUrl, isDevelopment, platform }: BuildConfiguration) {
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https:// API_URL, not "${configuredUrl}"`);
  }
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  return `http://${platform === 'android' ? ANDROID_EMULATOR_HOST : 'localhost'}:${DEV_SERVER_PORT}`;
}
