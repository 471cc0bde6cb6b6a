import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

const PERSONAL_FILE_PATTERN = /\.(jpe?g|png|gif|webp|heic|zip)$/i;

export async function deleteTemporaryFiles(): Promise<void> {
  // On Android both constants name the same directory.
  for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const files = (await readDir(directory)).filter(({ name }) => PERSONAL_FILE_PATTERN.test(name));
    await Promise.all(files.map(({ path }) => unlink(path)));
  }
}
