import { cleanEnv, str } from 'envalid';
import { migrateDatabase } from './database/migrations';

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: str() });
const appliedNames = await migrateDatabase(DATABASE_URL);
process.stdout.write(`Applied ${appliedNames.length} migrations.\n`);
