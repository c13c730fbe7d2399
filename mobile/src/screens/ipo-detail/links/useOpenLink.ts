import { useServices } from '../../../services/ServicesContext';
import { useToastStore } from '../../../stores/storeHooks';

/** Returns a function that opens `url` in the browser, and shows an error if that fails. */
export function useOpenLink(): (url: string) => void {
  const { linkOpener, logError } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  return function openLink(url) {
    linkOpener.openUrl(url).catch((error: unknown) => {
      logError(error);
      showToast({ message: 'Could not open this link in your browser.', isError: true });
    });
  };
}
