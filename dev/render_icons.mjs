// Usage: node dev/render_icons.mjs CHROMIUM_PATH
//
// Renders assets/icon.svg into every launcher and launch-screen image.
import {chromium} from '@playwright/test';
import {readFileSync} from 'node:fs';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Deckle/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ROUNDED_STYLE = 'svg {border-radius: 22%}';
const CIRCLE_STYLE = 'svg {border-radius: 50%}';
// A launcher shows only the central 66 of an adaptive icon's 108 units for certain.
const FOREGROUND_STYLE =
  '#background {display: none} #page {scale: 0.68; transform-origin: center}';
const MONOCHROME_STYLE = `${FOREGROUND_STYLE} #fringe {display: none}
  #page path {fill: none; stroke: #000; stroke-width: 3.4; stroke-linejoin: round}`;

const images = [
  [`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`, 1024, ''],
  [`${IOS_DIRECTORY}/LaunchIcon.imageset/icon@2x.png`, 192, ROUNDED_STYLE],
  [`${IOS_DIRECTORY}/LaunchIcon.imageset/icon@3x.png`, 288, ROUNDED_STYLE],
  [`${ANDROID_DIRECTORY}/drawable-xxxhdpi/launch_icon.png`, 384, ROUNDED_STYLE],
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
    const pathPrefix = `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher`;
    return [
      [`${pathPrefix}.png`, 48 * scale, ROUNDED_STYLE],
      [`${pathPrefix}_round.png`, 48 * scale, CIRCLE_STYLE],
      [`${pathPrefix}_foreground.png`, 108 * scale, FOREGROUND_STYLE],
      [`${pathPrefix}_monochrome.png`, 108 * scale, MONOCHROME_STYLE],
    ];
  }),
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({executablePath: process.argv[2]});
const page = await browser.newPage();
for (const [path, size, style] of images) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>body {margin: 0} svg {display: block} ${style}</style>${svg}`,
  );
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({path, omitBackground: style !== ''});
}
await browser.close();
