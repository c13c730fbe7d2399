import type { Services } from '../services/Services';
import type { Toast } from './toastStore';

export interface StoreDependencies {
  services: Pick<Services, 'clock' | 'feedClient' | 'generateUuid' | 'logError' | 'storage'>;
  showToast: (toast: Toast) => void;
}
