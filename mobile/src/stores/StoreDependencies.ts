import type { Services } from '../services/Services';
import type { Toast } from './toastStore';

export interface StoreDependencies {
  services: Services;
  showToast: (toast: Toast) => void;
}
