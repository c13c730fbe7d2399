import { createFakeClock } from './createFakeClock';
import { createFakeNotifier } from './createFakeNotifier';

const NOW_MS = 1000;

it('keeps the soonest 64 pending notifications', async () => {
  const notifier = createFakeNotifier(createFakeClock(NOW_MS));

  for (let delayMs = 70; delayMs > 0; delayMs -= 1) {
    await notifier.schedule(`after-${delayMs}`, NOW_MS + delayMs, 'Title', 'Body');
  }

  const ids = await notifier.listScheduledIds();
  expect([ids.length, ids.at(-1)]).toEqual([64, 'after-64']);
});

it('drops a notification that is scheduled for the past', async () => {
  const notifier = createFakeNotifier(createFakeClock(NOW_MS));

  await notifier.schedule('past', NOW_MS - 1, 'Title', 'Body');

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it.each([
  ['granted', 1],
  ['denied', 0],
])('with permission %s, delivers %i due notifications', async (permission, expected) => {
  const clock = createFakeClock(NOW_MS);
  const notifier = createFakeNotifier(clock);
  notifier.system.setState({ permission });
  await notifier.schedule('due', NOW_MS + 1, 'Title', 'Body');

  clock.setNowMs(NOW_MS + 1);

  expect(notifier.system.getState().delivered).toHaveLength(expected);
});
