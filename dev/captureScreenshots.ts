import { chromium, type Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { darkPalette, lightPalette } from '../theme/palette';
import { findChromium } from './findChromium';
import { serveProductionBuild } from './serveProductionBuild';

const VIEWPORT = { width: 390, height: 800 };
const GAP = 16;

/** Each picture is reached from the Dashboard by tapping these texts. */
const STRIPS = {
  light: [
    [],
    ['Recipes', 'Country sourdough', '3×'],
    ['Baguette', 'Bread flour', 'Water'],
    ['Cost Estimator', 'Okafor wedding brunch'],
  ],
  dark: [
    ['Bread flour', 'History'],
    ['What to order'],
    ['More', 'Margins'],
    ['More', 'Reports', 'Checklist'],
  ],
};

async function captureScreen(
  page: Page,
  url: string,
  texts: string[],
): Promise<Buffer> {
  await page.goto(`${url}?sample`);
  await page.getByText('Latest batches').waitFor();
  for (const text of texts) {
    await page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
      .click();
  }
  await page.waitForTimeout(500);
  return page.screenshot();
}

async function captureStrips(url: string): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });
  for (const [colorScheme, palette] of [
    ['light', lightPalette],
    ['dark', darkPalette],
  ] as const) {
    const page = await browser.newPage({ viewport: VIEWPORT, colorScheme });
    await page.clock.install({ time: new Date('2027-03-12T09:00') });
    const images: Buffer[] = [];
    for (const texts of STRIPS[colorScheme]) {
      images.push(await captureScreen(page, url, texts));
    }
    const step = VIEWPORT.width + GAP;
    await sharp({
      create: {
        width: images.length * step + GAP,
        height: VIEWPORT.height + 2 * GAP,
        channels: 3,
        background: palette.divider,
      },
    })
      .composite(
        images.map((input, index) => ({
          input,
          left: GAP + index * step,
          top: GAP,
        })),
      )
      .png({ palette: true })
      .toFile(path.join(__dirname, `../docs/screenshots/${colorScheme}.png`));
  }
  await browser.close();
}

serveProductionBuild(captureStrips);
