import { randomUUID } from 'node:crypto';

import { buildIpo } from '@lotbook/core/test/buildIpo';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';
import { createEmitter } from '@lotbook/dev/fakes/createEmitter';
import { createFakeClock } from '@lotbook/dev/fakes/createFakeClock';
import { createFakeNetwork } from '@lotbook/dev/fakes/createFakeNetwork';
import { createFakeNotifier } from '@lotbook/dev/fakes/createFakeNotifier';
import { createFakeStorage } from '@lotbook/dev/fakes/createFakeStorage';

/** Returns a fake for every service, and `network` to control the feed and connectivity. */
export function createTestServices({
  ipos = [buildIpo()],
  isGmpIncluded = true,
  indiaTime = '2027-01-13 11:20',
} = {}) {
  const network = createFakeNetwork();
  network.setFeed({ ipos, isGmpIncluded });
  const foregroundEvents = createEmitter();
  const clock = createFakeClock(parseIndiaTime(indiaTime));
  const backgroundEvents = createEmitter();
  return {
    network,
    appLifecycle: {
      subscribeToForeground: foregroundEvents.subscribe,
      enterForeground: foregroundEvents.emit,
      subscribeToBackground: backgroundEvents.subscribe,
      enterBackground: backgroundEvents.emit,
    },
    clock,
    connectivity: network.connectivity,
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true) },
    feedClient: network.feedClient,
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSharer: { shareFile: jest.fn().mockResolvedValue() },
    generateUuid: randomUUID,
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(),
      openSettings: jest.fn().mockResolvedValue(),
    },
    logError: jest.fn(),
    notifier: createFakeNotifier(clock),
    storage: createFakeStorage(),
    systemUi: { applyTheme: jest.fn(), hideSplashScreen: jest.fn() },
  };
}
