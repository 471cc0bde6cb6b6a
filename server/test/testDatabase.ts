import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, replaceDatabaseName } from '../dev/databases';
import { loadDevEnvironment } from '../dev/environment';
import { loadConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrations';

/**
 * Creates a migrated database with a random name on the server of DATABASE_URL. It is a copy of
 * TEST_TEMPLATE_DATABASE when that is set, which is faster than migrating.
 */
export async function createTestDatabase(): Promise<{ name: string; url: string }> {
  loadDevEnvironment();
  const name = `lashline_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(loadConfig(process.env).databaseUrl, name);
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  await createDatabaseIfMissing(url, templateName);
  if (!templateName) await migrateDatabase(url);
  return { name, url };
}
