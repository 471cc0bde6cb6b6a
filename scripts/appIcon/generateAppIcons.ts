// Writes the launcher, notification and launch-screen images of both native projects.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../../src/config/theme';
import { drawMark } from './drawMark';

const IOS_ASSETS = 'ios/Lashline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 120;
/** Android draws the launch logo in the middle of a canvas of this size. */
const ANDROID_LAUNCH_CANVAS_DP = 288;

interface IconOptions {
  /** The mark's share of the image's width. */
  markScale: number;
  markFill: string;
  /** The corner radius of the gradient behind the mark, in percent. Absent for no background. */
  backgroundRadius?: number;
}

function drawIcon({ markScale, markFill, backgroundRadius }: IconOptions): Buffer {
  const offset = 50 * (1 - markScale);
  const background = `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#accent)"/>`;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100">
      <linearGradient id="accent" x2="1" y2="1">
        <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.accentEnd}"/>
      </linearGradient>
      ${backgroundRadius === undefined ? '' : background}
      <g fill="${markFill}" transform="translate(${offset} ${offset}) scale(${markScale})">
        ${drawMark()}
      </g>
    </svg>`);
}

async function writeIcon(filePath: string, sizePixels: number, options: IconOptions) {
  await mkdir(path.dirname(filePath), { recursive: true });
  const image = sharp(drawIcon(options)).resize(sizePixels);
  // The App Store refuses an icon with an alpha channel.
  await (options.backgroundRadius === 0 ? image.removeAlpha() : image).png().toFile(filePath);
}

const launcherIcon = { markScale: 0.74, markFill: colors.onAccent };
const launchLogo = { markScale: 1, markFill: colors.accent };

await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, 1024, {
  ...launcherIcon,
  backgroundRadius: 0,
});
await writeIcon(`${IOS_ASSETS}/LaunchLogo.imageset/logo.png`, LAUNCH_LOGO_POINTS * 3, launchLogo);

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  await writeIcon(`${mipmaps}/ic_launcher.png`, 48 * scale, {
    ...launcherIcon,
    backgroundRadius: 50,
  });
  // An adaptive icon shows the middle 66 dp of 108.
  await writeIcon(`${mipmaps}/ic_launcher_foreground.png`, 108 * scale, {
    ...launcherIcon,
    markScale: 0.5,
  });
  await writeIcon(`${drawables}/ic_notification.png`, 24 * scale, {
    markScale: 1,
    markFill: colors.textPrimary,
  });
  await writeIcon(`${drawables}/launch_logo.png`, ANDROID_LAUNCH_CANVAS_DP * scale, {
    ...launchLogo,
    markScale: LAUNCH_LOGO_POINTS / ANDROID_LAUNCH_CANVAS_DP,
  });
}
