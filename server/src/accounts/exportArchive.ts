import { ZipArchive } from 'archiver';
import { stringify } from 'csv-stringify/sync';
import { getMediaFilePath } from '../media/files';
import { readSyncPage } from '../sync/syncPage';
import type { Client, SyncPage } from '../types/api.generated';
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

/** Reads the whole sync feed, so that a new collection is exported without a change here. */
async function readAllRecords(dependencies: Dependencies, ownerId: string) {
  const records: Record<string, object[]> = {};
  let page: SyncPage | undefined;
  do {
    page = await readSyncPage(dependencies, ownerId, page?.cursor ?? 0);
    for (const [collection, items] of Object.entries(page.changes)) {
      (records[collection] ??= []).push(...items);
    }
  } while (page.hasMore);
  return records as SyncPage['changes'];
}

/** Returns a ZIP stream. Image files are read one at a time, as the stream is consumed. */
export async function createExportArchive(dependencies: Dependencies, ownerId: string) {
  const account = await selectUser(dependencies.pool, ownerId);
  const records = await readAllRecords(dependencies, ownerId);
  const { clients = [], photos = [], looks = [] } = records;
  const archive = new ZipArchive();

  for (const [name, content] of Object.entries({ account, ...records })) {
    archive.append(JSON.stringify(content, null, 2), { name: `${name}.json` });
  }
  archive.append(formatClientsCsv(clients), { name: 'clients.csv' });

  const mediaIds = [
    ...photos.map((photo) => photo.mediaId),
    ...looks.map((look) => look.renderMediaId),
  ];
  for (const mediaId of new Set(mediaIds)) {
    const entry = { name: `media/${mediaId}.jpg`, store: true };
    archive.file(getMediaFilePath(dependencies.config, mediaId), entry);
  }
  return archive;
}
