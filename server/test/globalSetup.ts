import { dropDatabase } from '../dev/databases';
import { createTestDatabase } from './testDatabase';

export default async function createTemplateDatabase() {
  const { name, url } = await createTestDatabase();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(url);
}
