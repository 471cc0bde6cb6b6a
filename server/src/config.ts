import { cleanEnv, makeValidator, num, port, str, url } from 'envalid';

export interface GoogleConfig {
  clientId: string;
  clientSecret: string;
  /** Origins of the OAuth and Calendar APIs. Absent for Google's own. */
  origin?: string;
}

export interface AppleConfig {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
  origin: string;
}

export type Config = ReturnType<typeof loadConfig>;

const hexKey = makeValidator((value) => {
  if (!/^[0-9a-f]{64}$/i.test(value)) throw new Error('Expected 64 hex digits');
  return Buffer.from(value, 'hex');
});

/** Reads the settings, and exits with a list of those that are missing or invalid. */
export function loadConfig(environment: NodeJS.ProcessEnv) {
  const env = cleanEnv(environment, {
    DATABASE_URL: str(),
    HOST: str({ default: '::' }),
    PORT: port(),
    PUBLIC_URL: url(),
    SMTP_URL: url(),
    MAIL_FROM: str(),
    MEDIA_DIRECTORY: str(),
    SECRET_KEY: hexKey(),
    TRUST_PROXY: num({ default: 0, desc: 'The number of reverse proxies in front of the server' }),
    RATE_LIMIT_MULTIPLIER: num({ default: 1 }),
    ANALYSIS_WORKER_COUNT: num({ default: 2 }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
    GOOGLE_CLIENT_ID: str({ default: '' }),
    GOOGLE_CLIENT_SECRET: str({ default: '' }),
    APPLE_CLIENT_ID: str({ default: '' }),
    APPLE_TEAM_ID: str({ default: '' }),
    APPLE_KEY_ID: str({ default: '' }),
    APPLE_PRIVATE_KEY: str({ default: '' }),
  });
  const google: GoogleConfig = {
    clientId: env.GOOGLE_CLIENT_ID,
    clientSecret: env.GOOGLE_CLIENT_SECRET,
  };
  const apple: AppleConfig = {
    clientId: env.APPLE_CLIENT_ID,
    teamId: env.APPLE_TEAM_ID,
    keyId: env.APPLE_KEY_ID,
    privateKey: env.APPLE_PRIVATE_KEY,
    origin: 'https://appleid.apple.com',
  };

  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    mediaDirectory: env.MEDIA_DIRECTORY,
    secretKey: env.SECRET_KEY,
    trustedProxyCount: env.TRUST_PROXY,
    rateLimitMultiplier: env.RATE_LIMIT_MULTIPLIER,
    analysisWorkerCount: env.ANALYSIS_WORKER_COUNT,
    logLevel: env.LOG_LEVEL,
    google: Object.values(google).every(Boolean) ? google : null,
    apple: Object.values(apple).every(Boolean) ? apple : null,
    /** Checks every response against openapi.yaml. Tests and the dev entry point enable it. */
    validateResponses: false,
  };
}
