import { App } from '@lotbook/mobile/src/App';
import { createClock, type Clock } from '@lotbook/mobile/src/services/clock';
import { createDeviceServices } from '@lotbook/mobile/src/services/device/createDeviceServices';
import type { Services } from '@lotbook/mobile/src/services/Services';
import { registerRootComponent } from 'expo';

import { seedSampleJournal } from '../samples/seedSampleJournal';
import {
  browserDialogs,
  browserFilePicker,
  browserFileSharer,
  browserSystemUi,
  createBrowserLinkOpener,
} from './browserServices';
import { createBrowserNotifier } from './createBrowserNotifier';
import { indexedDbStorage } from './indexedDbStorage';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

/** Returns a running clock that starts at `startTimestamp`. */
function createPreviewClock(startTimestamp: string): Clock {
  // A query string decodes the "+" of an unescaped UTC offset as a space.
  const offsetMs = Date.parse(startTimestamp.replace(' ', '+')) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new RangeError(`now must be an ISO instant, received ${startTimestamp}`);
  }
  return createClock(() => Date.now() + offsetMs);
}

/** Links `public/preview.css`. `expo start --no-dev` would omit an imported style sheet. */
function linkStyleSheet(): void {
  const link = document.createElement('link');
  link.rel = 'stylesheet';
  link.href = '/preview.css';
  document.head.append(link);
}

/** Runs the app with stand-ins for what a browser lacks. The query string configures them. */
export async function startBrowserPreview(defaultFeedPort: string): Promise<void> {
  linkStyleSheet();
  const query = new URLSearchParams(location.search);
  const feedUrl = `http://${location.hostname}:${query.get('feedPort') ?? defaultFeedPort}`;
  const clock = createPreviewClock(query.get('now') ?? new Date().toISOString());
  const notifier = await createBrowserNotifier(clock, query.get('notifications') === 'denied');
  const services: Services = {
    ...createDeviceServices(feedUrl),
    clock,
    dialogs: browserDialogs,
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    linkOpener: createBrowserLinkOpener(notifier),
    notifier,
    storage: indexedDbStorage,
    systemUi: browserSystemUi,
  };
  if (query.get('journal') === 'sample') await seedSampleJournal(services);

  suppressClickAfterDrag();
  registerRootComponent(() => <App services={services} />);
}
