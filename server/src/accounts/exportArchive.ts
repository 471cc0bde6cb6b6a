import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import { stringify } from 'csv-stringify/sync';
import type { Config } from '../config';
import { readMediaFile } from '../media/files';
import { readAllRecords } from '../sync/syncPage';
import type { Client, SyncPage, User } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { selectUser } from './userQueries';

const CLIENT_COLUMNS: { key: keyof Client; header: string }[] = [
  { key: 'name', header: 'Name' },
  { key: 'email', header: 'E-mail' },
  { key: 'phone', header: 'Phone' },
  { key: 'notes', header: 'Notes' },
  { key: 'allergies', header: 'Allergies' },
  { key: 'patchTestDate', header: 'Patch test' },
  { key: 'createdAt', header: 'Added' },
  { key: 'id', header: 'ID' },
];

/** The byte order mark makes Excel read UTF-8; escape_formulas keeps cells from executing. */
function formatClientsCsv(clients: Client[]): string {
  return stringify(clients, {
    columns: CLIENT_COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });
}

function listMediaIds({ photos = [], looks = [], studio = [] }: SyncPage['changes']): Set<string> {
  return new Set([
    ...photos.map((photo) => photo.mediaId),
    ...looks.map((look) => look.renderMediaId),
    ...studio.flatMap(({ showcaseMediaIds }) => showcaseMediaIds),
  ]);
}

/** Reads each image only when its turn comes, and omits one that has been deleted by then. */
async function* generateEntries(config: Config, account: User, records: SyncPage['changes']) {
  for (const [name, value] of Object.entries({ account, ...records })) {
    yield { name: `${name}.json`, content: JSON.stringify(value, null, 2) };
  }
  yield { name: 'clients.csv', content: formatClientsCsv(records.clients ?? []) };
  for (const mediaId of listMediaIds(records)) {
    const content = await readMediaFile(config, mediaId);
    if (content) yield { name: `media/${mediaId}.jpg`, content, store: true };
  }
}

/** Writes the owner's account, records and images to destination as a ZIP file. */
export async function writeExportArchive(
  dependencies: Dependencies,
  ownerId: string,
  destination: Writable,
): Promise<void> {
  const account = await selectUser(dependencies.pool, ownerId);
  const records = await readAllRecords(dependencies, ownerId);
  const archive = new ZipArchive();

  async function appendEntries() {
    for await (const { content, ...entry } of generateEntries(
      dependencies.config,
      account,
      records,
    )) {
      archive.append(content, entry);
      // The event waits for the destination, so a slow download holds one image in memory.
      await once(archive, 'entry');
    }
    await archive.finalize();
  }

  await Promise.all([pipeline(archive, destination), appendEntries()]);
}
