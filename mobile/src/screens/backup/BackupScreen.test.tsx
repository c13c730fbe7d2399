import { DEFAULT_PREFS, serializeBackup } from '@lotbook/core';
import { buildBackup } from '@lotbook/core/test/buildBackup';
import { buildOpenTrade, buildTrade } from '@lotbook/core/test/buildTrade';
import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from '../../../test/appDriver';
import { buildPickedFile } from '../../../test/buildPickedFile';
import { createTestServices } from '../../../test/createTestServices';
import { seedJournal } from '../../../test/seedJournal';
import { setSwitch } from '../../../test/switchDriver';

const trades = [buildTrade({ brokerage: 20, taxOverride: 5 }), buildOpenTrade({ id: 'open' })];
const dayNotes = [{ date: '2027-01-12', text: 'Waited.', updatedAt: '2027-01-12T10:00:00.000Z' }];
const darkThemeBackupText = serializeBackup(
  buildBackup({ trades, prefs: { ...DEFAULT_PREFS, theme: 'dark' } }),
);

async function openBackupScreen() {
  await pressByRole('tab', 'More');
  await pressByRole('button', /Backup and restore/);
}

async function createBackupText(services) {
  await pressByRole('button', 'Create backup');
  return services.fileSharer.shareFile.mock.lastCall[0].text;
}

async function chooseFileOnNewPhone(file) {
  const services = await renderApp();
  await openBackupScreen();
  services.filePicker.pickFile.mockResolvedValue(file);
  await pressByRole('button', 'Choose backup file');
  return services;
}

describe('a backup restored on a new phone', () => {
  async function transferJournal() {
    const oldServices = createTestServices();
    await seedJournal(oldServices, trades, dayNotes);
    await renderApp(oldServices);
    await pressByRole('button', 'Star Kaveri Grid Systems');
    await openBackupScreen();
    const backupText = await createBackupText(oldServices);
    screen.unmount();
    const services = await chooseFileOnNewPhone(buildPickedFile('backup.json', backupText));
    await pressByRole('button', 'Restore');
    return services;
  }

  it('has the same records', async () => {
    const services = await transferJournal();

    const backup = JSON.parse(await createBackupText(services));

    expect(backup).toMatchObject({ trades, dayNotes, watchlist: [{ ipoId: 'kaveri-grid-2027' }] });
  });

  it('has the same net P&L', async () => {
    await transferJournal();

    await pressByRole('button', 'Back');
    await pressByRole('tab', 'Journal');

    expect(screen.getByRole('button', { name: /13 Jan 2027, \+₹75\.00/ })).toBeOnTheScreen();
  });
});

it('writes no trade until the restore is confirmed', async () => {
  const services = await chooseFileOnNewPhone(buildPickedFile('backup.json', darkThemeBackupText));

  await pressByRole('button', 'Cancel');

  expect(services.storage.values.has('trade/open')).toBe(false);
});

it.each([
  [false, 'system'],
  [true, 'dark'],
])(
  'with "Replace my settings" %s, the theme becomes %s',
  async (shouldReplaceSettings, expected) => {
    const services = await chooseFileOnNewPhone(
      buildPickedFile('backup.json', darkThemeBackupText),
    );

    await setSwitch('Replace my settings', shouldReplaceSettings);
    await pressByRole('button', 'Restore');

    expect(services.systemUi.applyTheme.mock.lastCall[0]).toBe(expected);
  },
);

it.each([
  [/not a Lotbook backup/, buildPickedFile('trades.csv', 'date,symbol')],
  [/incomplete/, buildPickedFile('backup.json', darkThemeBackupText.slice(0, 200))],
  [/newer Lotbook/, buildPickedFile('backup.json', '{"format":"lotbook-backup","version":2}')],
  [
    /damaged at “trades\[0\].qty”/,
    buildPickedFile('backup.json', darkThemeBackupText.replace('"qty":10', '"qty":0')),
  ],
  [/larger than 100 MB/, { name: 'video.mp4', sizeBytes: 100_000_001 }],
  [
    /Could not read/,
    { name: 'photo.jpg', sizeBytes: 1, readText: () => Promise.reject(new Error('Invalid UTF-8')) },
  ],
])('refuses a file with the message %s', async (expected, file) => {
  await chooseFileOnNewPhone(file);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says when a backup has nothing to add', async () => {
  const text = serializeBackup(buildBackup({ trades: [], dayNotes: [], watchlist: [] }));

  await chooseFileOnNewPhone(buildPickedFile('backup.json', text));

  expect(screen.getByText(/nothing new/)).toBeOnTheScreen();
});

it('keeps the review open when the write fails', async () => {
  const services = await chooseFileOnNewPhone(buildPickedFile('backup.json', darkThemeBackupText));
  services.storage.remainingWriteCount = 0;

  await pressByRole('button', 'Restore');

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

it('shares no backup while the watchlist cannot be read', async () => {
  const services = createTestServices();
  services.storage.values.set('watchlist', '{"version":2,"value":[]}');
  await renderApp(services);
  await openBackupScreen();

  await pressByRole('button', 'Create backup');

  expect(services.fileSharer.shareFile).not.toHaveBeenCalled();
});
