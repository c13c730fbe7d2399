import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const ANIMATION_DURATION_MS = 500;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/**
 * Saves a screenshot named `name` and checks the screen's labels and contrast with axe.
 * `isFullLength` extends the viewport to the height of the scrolling content.
 */
export async function captureScreen(page, name, { isFullLength = false } = {}) {
  const viewport = page.viewportSize();
  if (isFullLength) {
    const overflow = await page.evaluate(measureScrollOverflow);
    await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.${test.info().project.name}.png`),
  });

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // Keyboard focus on a scroll view applies to a browser only.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(failures, `axe violations in ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}
