import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_MS = 400;

/** A browser has no system text size, so each text is enlarged as a phone would do it. */
const scaleText = (page, textScale) =>
  page.evaluate(scale => {
    const maxScales = { 40: 1.3, 26: 1.5, 12: 1 };
    const measured = [...document.querySelectorAll('[dir="auto"]:not([data-scaled])')]
      .map(element => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes('Inter'))
      .map(({ element, style }) => [
        element,
        parseFloat(style.fontSize),
        parseFloat(style.lineHeight),
      ]);
    for (const [element, fontSize, lineHeight] of measured) {
      const factor = Math.min(scale, maxScales[fontSize] ?? scale);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, textScale);

const measureOverflow = page =>
  page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          element =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]')
        )
        .map(element => element.scrollHeight - element.clientHeight)
    )
  );

const saveScreenshot = async (page, filePath) => {
  const viewport = page.viewportSize();
  const hasSheet = (await page.getByRole('dialog').count()) > 0;
  const overflow = hasSheet ? 0 : await measureOverflow(page);
  await page.setViewportSize({ ...viewport, height: viewport.height + Math.ceil(overflow) });
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: filePath });
  await page.setViewportSize(viewport);
};

const expectNoSeriousViolation = async (page, name) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const summaries = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 300)}`));
  expect.soft(summaries, `accessibility violations on ${name}`).toEqual([]);
};

/** Under `npm run screenshots`, saves the whole screen; otherwise checks it with axe. */
export const inspectScreen = async (page, name) => {
  const { project } = test.info();
  const { textScale } = project.metadata;
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);

  if (textScale === undefined) return expectNoSeriousViolation(page, name);
  await scaleText(page, textScale);
  await saveScreenshot(page, path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`));
};
