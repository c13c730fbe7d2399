import { expect } from '@playwright/test';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_DISTANCE = 16;

export async function openReminderSheet(page, name) {
  await page.getByRole('button', { name: `Reminders for ${name}` }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
}

export async function closeReminderSheet(page) {
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Swipes `row` to the left with a finger. Playwright's touchscreen can only tap. */
export async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * 0.75 - stepIndex * SWIPE_STEP_DISTANCE, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
