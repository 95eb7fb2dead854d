import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createExtremeBackup } from './createExtremeBackup';
import { findLayoutProblems } from './findLayoutProblems';
import { expect, test } from './fixtures';
import { SAMPLE_SCENARIOS, visitEmptyScreens } from './scenarios';

const LARGE_TEXT_SCALE = 1.5;
const SHEET_ANIMATION_MS = 500;

/** Enlarges the kit's text classes as a phone's font setting does.  */
const LARGE_TEXT_CSS = [14, 16, 18, 22, 26, 28]
  .map(
    size =>
      `[class*="text-[${size}px]"] { font-size: ${size * LARGE_TEXT_SCALE}px !important; line-height: 1.35 !important; }`,
  )
  .join('');

async function checkLayout(page: Page, screenName: string) {
  await page.waitForTimeout(
    (await page.getByTestId('sheet').count()) > 0 ? SHEET_ANIMATION_MS : 150,
  );
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutProblems), {
      message: screenName,
      timeout: 3000,
    })
    .toEqual([]);
  await page.screenshot({ path: test.info().outputPath(`${screenName}.png`) });
}

async function checkAccessibility(page: Page, screenName: string) {
  await checkLayout(page, screenName);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(problems, screenName).toEqual([]);
}

test('an empty install is accessible', async ({ app, page }) => {
  await app.openApp();
  await visitEmptyScreens(app, name => checkAccessibility(page, name));
});

for (const [scenarioName, runScenario] of Object.entries(SAMPLE_SCENARIOS)) {
  for (const [colorScheme, width] of [
    ['light', 390],
    ['dark', 820],
  ] as const) {
    test(`${scenarioName} screens are accessible in ${colorScheme} at ${width}`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 844 });
      await app.openApp('/?sample');
      await runScenario(app, name => checkAccessibility(page, name));
    });
  }

  test(`${scenarioName} screens fit extremes and large text at 360`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await app.openApp();
    await page.addStyleTag({ content: LARGE_TEXT_CSS });
    await app.pickBackup({
      name: 'extreme.tarebook',
      mimeType: 'application/gzip',
      buffer: await createExtremeBackup(),
    });
    await checkLayout(page, 'Restore sheet');
    await app.tapButtons('Replace everything');
    await runScenario(app, name => checkLayout(page, name));
  });
}
