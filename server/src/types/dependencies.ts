import type { Transporter } from 'nodemailer';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { EyeAnalyzer } from './eyeAnalyzer';

export interface Dependencies {
  config: Config;
  pool: Pool;
  logger: Logger;
  /** Sends from config.mailFrom by default. */
  mailTransport: Transporter;
  eyeAnalyzer: EyeAnalyzer;
  /** The studio page's bundled script. */
  studioScript: string;
}
