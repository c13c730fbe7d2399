import { buildIpo } from '../../test/buildIpo';
import { buildWatchItem } from '../../test/buildWatchItem';
import { applyReminderSetting } from './watchItem';

const TIMESTAMP = '2027-01-08T06:30:00.000Z';

function applySetting(items, eventType, isEnabled) {
  return applyReminderSetting(
    items,
    { ipo: buildIpo(), eventType, isEnabled },
    Date.parse(TIMESTAMP),
  );
}

it.each([
  ['open', 'remindOpen'],
  ['close', 'remindClose'],
  ['allotment', 'remindAllot'],
  ['listing', 'remindListEve'],
])('enabling the %s reminder changes only %s and updatedAt', (eventType, flag) => {
  const otherItem = buildWatchItem({ ipoId: 'nilgiri' });

  const items = applySetting([buildWatchItem(), otherItem], eventType, true);

  expect(items).toEqual([buildWatchItem({ [flag]: true, updatedAt: TIMESTAMP }), otherItem]);
});

it('stars an unstarred issue when a reminder is enabled', () => {
  expect(applySetting([], 'open', true)).toEqual([
    buildWatchItem({ remindOpen: true, addedAt: TIMESTAMP, updatedAt: TIMESTAMP }),
  ]);
});

it('does not star an issue when a reminder is disabled', () => {
  expect(applySetting([], 'open', false)).toEqual([]);
});
