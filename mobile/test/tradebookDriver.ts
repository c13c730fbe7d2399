import { buildZerodhaCsv } from '@lotbook/core/test/tradebookFiles';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, pressByRole, runAction } from './appDriver';
import { buildPickedFile } from './buildPickedFile';
import { openJournal } from './openJournal';

export function buildTradebookFile(rows) {
  return buildPickedFile('tradebook.csv', buildZerodhaCsv(rows));
}

/** Presses the header's button. An empty journal has a second one with the same name. */
export async function pressImportButton() {
  const [button] = screen.getAllByRole('button', { name: 'Import tradebook' });
  await runAction(() => fireEvent.press(button));
}

export async function openTradebookImport(trades = []) {
  const services = await openJournal(trades);
  await pressImportButton();
  return services;
}

export async function chooseTradebook(services, file) {
  services.filePicker.pickFile.mockResolvedValue(file);
  await pressByRole('button', 'Choose file');
  await advanceTimers(0);
}

export async function previewRows(rows, trades) {
  const services = await openTradebookImport(trades);
  await chooseTradebook(services, buildTradebookFile(rows));
  return services;
}
