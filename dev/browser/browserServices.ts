import type {
  Dialogs,
  FilePicker,
  FileSharer,
  LinkOpener,
  SystemUi,
} from '@lotbook/mobile/src/services/Services';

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

export const browserLinkOpener: LinkOpener = {
  openUrl(url) {
    open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  openSettings() {
    alert('On a phone, this opens the system settings for Lotbook.');
    return Promise.resolve();
  },
};

export const browserSystemUi: SystemUi = {
  applyTheme(preference, backgroundColor) {
    const { style } = document.documentElement;
    style.colorScheme = preference === 'system' ? 'light dark' : preference;
    style.backgroundColor = backgroundColor;
  },
  hideSplashScreen: () => undefined,
};
