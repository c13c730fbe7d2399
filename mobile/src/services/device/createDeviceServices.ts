import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createClock } from '../clock';
import { createFeedClient } from '../feedClient';
import type { Services } from '../Services';
import { appLifecycle } from './appLifecycle';
import { connectivity } from './connectivity';
import { createHaptics } from './createHaptics';
import { createNotifier } from './createNotifier';
import { createSystemUi } from './createSystemUi';
import { dialogs } from './dialogs';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { linkOpener } from './linkOpener';

export function createDeviceServices(feedUrl: string): Services {
  const logError = console.info;
  return {
    appLifecycle,
    clock: createClock(() => Date.now()),
    connectivity,
    dialogs,
    feedClient: createFeedClient(feedUrl),
    filePicker,
    fileSharer,
    generateUuid: randomUUID,
    haptics: createHaptics(logError),
    linkOpener,
    logError,
    notifier: createNotifier(logError),
    storage: AsyncStorage,
    systemUi: createSystemUi(logError),
  };
}
