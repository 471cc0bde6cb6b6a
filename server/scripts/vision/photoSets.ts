import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { resolveServerPath } from '../../src/serverPaths';

export type LidLabel = 'visible_crease' | 'hooded' | 'monolid';

export interface LabelledPortrait {
  setName: string;
  /** Unique across the sets, and the same for all photos of one person. */
  personId: string;
  filePath: string;
  lidLabel: LidLabel;
  isLabelSure: boolean;
  /** The remaining fields are known only for the London set. */
  expression?: 'neutral' | 'smiling';
  ethnicity?: string;
}

export const LONDON_SET_NAME = 'london';
const STYLEGAN_SET_NAME = 'synthetic-stylegan';
export const FITTING_SET_NAMES = [LONDON_SET_NAME, 'synthetic-portraits', STYLEGAN_SET_NAME];
/** No coefficient is fitted on this set. */
export const HELD_OUT_SET_NAME = 'synthetic-casual';
/** The evaluation also runs without these sets. Their labels are in LABEL_DIRECTORY. */
export const OPTIONAL_SET_NAMES = [STYLEGAN_SET_NAME, HELD_OUT_SET_NAME];
export const REQUIRED_SET_NAMES = FITTING_SET_NAMES.filter(
  (name) => !OPTIONAL_SET_NAMES.includes(name),
);
const LABEL_DIRECTORY = resolveServerPath('scripts/vision/labels');

export function readPhotoDirectoryArgument(): string {
  const photoDirectory = process.argv[2];
  if (!photoDirectory) throw new Error('Missing argument PHOTO_DIRECTORY; see docs/analysis.md');
  return path.resolve(process.env.INIT_CWD ?? '.', photoDirectory);
}

export function listMissingSets(photoDirectory: string, setNames: string[]): string[] {
  return setNames.filter((name) => !existsSync(path.join(photoDirectory, name)));
}

export function requireSets(photoDirectory: string, setNames: string[]): void {
  const missingNames = listMissingSets(photoDirectory, setNames);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing photo sets in ${photoDirectory}: ${missingNames.join(', ')}; see docs/analysis.md`,
    );
  }
}

export async function listJpegPaths(directory: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.jpg'));
  return fileNames.sort().map((name) => path.join(directory, name));
}

async function readCsv<Row>(filePath: string): Promise<Row[]> {
  return parse<Row>(await readFile(filePath), { columns: true });
}

async function readLabels(photoDirectory: string, setName: string) {
  type Row = { face_id?: string; image_id?: string; lid_type: LidLabel; confidence: string };
  const directory = OPTIONAL_SET_NAMES.includes(setName) ? LABEL_DIRECTORY : photoDirectory;
  const rows = await readCsv<Row>(path.join(directory, setName, 'model-labelled.csv'));
  return rows.map((row) => {
    const id = row.face_id ?? row.image_id;
    const isLabelSure = row.confidence === 'sure';
    return { id, setName, personId: `${setName}/${id}`, lidLabel: row.lid_type, isLabelSure };
  });
}

async function listLondonPortraits(photoDirectory: string): Promise<LabelledPortrait[]> {
  const directory = path.join(photoDirectory, LONDON_SET_NAME);
  const people = await readCsv<{ face_id: string; face_eth: string }>(
    path.join(directory, 'london_info.csv'),
  );
  return (await readLabels(photoDirectory, LONDON_SET_NAME)).flatMap(({ id, ...label }) => {
    const person = { ...label, ethnicity: people.find((row) => row.face_id === id)?.face_eth };
    return [
      { ...person, expression: 'neutral', filePath: path.join(directory, `neutral/${id}_03.jpg`) },
      { ...person, expression: 'smiling', filePath: path.join(directory, `smiling/${id}_08.jpg`) },
    ];
  });
}

export async function listPortraits(
  photoDirectory: string,
  setName: string,
): Promise<LabelledPortrait[]> {
  if (setName === LONDON_SET_NAME) return listLondonPortraits(photoDirectory);
  return (await readLabels(photoDirectory, setName)).map(({ id, ...label }) => ({
    ...label,
    filePath: path.join(photoDirectory, setName, `images/${id}.jpg`),
  }));
}
