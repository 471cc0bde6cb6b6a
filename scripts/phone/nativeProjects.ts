import { existsSync, readFileSync } from 'node:fs';
import { fonts } from '../../src/config/theme';
import { requireNone, runReactNative } from './commands';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { ios: object | null; android: object | null } }>;
}

/** Every dependency with native code must be linked on both platforms. */
export function checkAutolinking(): string {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const manifest: { dependencies: object } = JSON.parse(readFileSync('package.json', 'utf8'));
  const nativeNames = Object.keys(manifest.dependencies).filter(
    (name) => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  requireNone(
    nativeNames.filter((name) => {
      const platforms = dependencies[name]?.platforms;
      return !platforms?.ios || !platforms.android;
    }),
    'These libraries are not autolinked on both platforms',
  );
  return `Autolinking: ${nativeNames.length} libraries on both platforms`;
}

/** Gradle copies the font directory, whereas Xcode needs each file listed in two places. */
export function checkFonts(): string {
  const infoPlist = readFileSync('ios/Lashline/Info.plist', 'utf8');
  const xcodeProject = readFileSync('ios/Lashline.xcodeproj/project.pbxproj', 'utf8');
  const fileNames = Object.values(fonts).map((font) => `${font}.ttf`);
  requireNone(
    fileNames.filter(
      (fileName) =>
        !existsSync(`src/assets/fonts/${fileName}`) ||
        !infoPlist.includes(`<string>${fileName}</string>`) ||
        !xcodeProject.includes(`${fileName} in Resources`),
    ),
    'These fonts are missing from src/assets/fonts, UIAppFonts or the Xcode resources',
  );
  return `Fonts: ${fileNames.length} files linked`;
}

/** Generates the native interfaces of the libraries' TurboModules and Fabric components. */
export function checkCodegen(outputDirectory: string): string {
  runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  return 'Codegen: succeeded for both platforms';
}
