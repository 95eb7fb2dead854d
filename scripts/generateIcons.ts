/** Renders assets/brand/icon.svg to every launcher icon and splash logo. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Tarebook/Images.xcassets';

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_PIXELS = 1024;

// Sizes in density-independent pixels.
const LEGACY_ICON_SIZE = 48;
const ADAPTIVE_VISIBLE_SIZE = 72;
const ADAPTIVE_CANVAS_SIZE = 108;
const SPLASH_LOGO_SIZE = 128;
const ANDROID_SPLASH_CANVAS_SIZE = 288;

const iconSvg = readFileSync(path.join(PROJECT_ROOT, 'assets/brand/icon.svg'));

/** `hiddenElementId` is the id of an element in the SVG to leave out. */
function renderIcon(
  size: number,
  hiddenElementId?: 'background' | 'foreground',
): Sharp {
  const stylesheet = hiddenElementId && `#${hiddenElementId} { display: none }`;
  return sharp(iconSvg, { svg: { stylesheet } }).resize(size);
}

function renderRoundIcon(size: number): Sharp {
  const circle = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return renderIcon(size).composite([
    { input: Buffer.from(circle), blend: 'dest-in' },
  ]);
}

async function centerOnCanvas(image: Sharp, size: number): Promise<Sharp> {
  return sharp({
    create: { width: size, height: size, channels: 4, background: '#0000' },
  }).composite([{ input: await image.png().toBuffer() }]);
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(relativePath);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(
      `${mipmapDirectory}/ic_launcher.png`,
      renderRoundIcon(LEGACY_ICON_SIZE * scale),
    );
    await writePng(
      `${mipmapDirectory}/ic_launcher_background.png`,
      renderIcon(ADAPTIVE_CANVAS_SIZE * scale, 'foreground'),
    );
    await writePng(
      `${mipmapDirectory}/ic_launcher_foreground.png`,
      await centerOnCanvas(
        renderIcon(ADAPTIVE_VISIBLE_SIZE * scale, 'background'),
        ADAPTIVE_CANVAS_SIZE * scale,
      ),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/bootsplash_logo.png`,
      await centerOnCanvas(
        renderRoundIcon(SPLASH_LOGO_SIZE * scale),
        ANDROID_SPLASH_CANVAS_SIZE * scale,
      ),
    );
  }
}

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/icon.png`,
    renderIcon(IOS_ICON_PIXELS).removeAlpha(),
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_ASSET_CATALOG}/BootSplashLogo.imageset/logo@${scale}x.png`,
      renderRoundIcon(SPLASH_LOGO_SIZE * scale),
    );
  }
}

Promise.all([writeAndroidImages(), writeIosImages()]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
