import { createTransport } from 'nodemailer';
import { createEyeAnalyzerPool } from './analysis/vision/eyeAnalyzerPool';
import type { Config } from './config';
import { createPool } from './database/pool';
import { createLogger } from './logger';
import type { Dependencies } from './types/dependencies';

const SMTP_TIMEOUT_MS = 15_000;

type Overrides = Pick<Dependencies, 'studioScript'> &
  Partial<Pick<Dependencies, 'logger' | 'eyeAnalyzer'>>;

export function createDependencies(
  config: Config,
  { studioScript, logger = createLogger(config.logLevel), eyeAnalyzer }: Overrides,
): Dependencies {
  return {
    config,
    logger,
    studioScript,
    pool: createPool(config.databaseUrl, logger),
    mailTransport: createTransport(
      {
        url: config.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.mailFrom },
    ),
    eyeAnalyzer: eyeAnalyzer ?? createEyeAnalyzerPool(config.analysisWorkerCount),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  dependencies.mailTransport.close();
  await dependencies.eyeAnalyzer.close();
  await dependencies.pool.end();
}
