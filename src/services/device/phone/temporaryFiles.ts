import {
  CachesDirectoryPath,
  exists,
  ExternalCachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

const PERSONAL_FILE_PATTERN = /\.(jpe?g|png|gif|webp|heic|zip)$/i;

const DIRECTORIES = [
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  // react-native-view-shot writes the pictures of looks to the first on iOS, the second on Android.
  `${TemporaryDirectoryPath}/ReactNative`,
  ExternalCachesDirectoryPath,
];

export async function deleteTemporaryFiles(): Promise<void> {
  // One at a time, because on Android two of the constants name the same directory.
  for (const directory of DIRECTORIES) {
    if (!directory || !(await exists(directory))) continue;
    const files = (await readDir(directory)).filter(({ name }) => PERSONAL_FILE_PATTERN.test(name));
    await Promise.all(files.map(({ path }) => unlink(path)));
  }
}
