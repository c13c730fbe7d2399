import type {
  Dialogs,
  FilePicker,
  FileSharer,
  LinkOpener,
  SystemUi,
} from '@lotbook/mobile/src/services/Services';

import type { FakeNotifier } from '../fakes/createFakeNotifier';

export const browserDialogs: Dialogs = {
  requestConfirmation: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
};

export const browserFilePicker: FilePicker = {
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    });
  },
};

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};

/** A `confirm` dialog stands in for the notification switch in the system settings. */
export function createBrowserLinkOpener(notifier: FakeNotifier): LinkOpener {
  return {
    openUrl(url) {
      open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    openSettings() {
      if (confirm('On a phone, this opens the system settings. Allow notifications?')) {
        notifier.system.setState({ permission: 'granted' });
      }
      // react-native-web reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
  };
}

export const browserSystemUi: SystemUi = {
  applyTheme(preference, backgroundColor) {
    const { style } = document.documentElement;
    style.colorScheme = preference === 'system' ? 'light dark' : preference;
    style.backgroundColor = backgroundColor;
  },
  hideSplashScreen: () => undefined,
};
