import { buildTradesCsv, getCsvFileName, type DateRange, type Trade } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';
import { useToastStore } from '../../stores/storeHooks';

const SHARE_FAILURE_MESSAGE =
  'Could not share the file. Free up space on your phone and try again.';

interface ShareCsvButtonProps {
  trades: readonly Trade[];
  range: DateRange;
}

export function ShareCsvButton({ trades, range }: ShareCsvButtonProps): ReactNode {
  const { fileSharer, logError } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCsv(): Promise<void> {
    setIsSharing(true);
    try {
      await fileSharer.shareFile({
        name: getCsvFileName(range),
        mimeType: 'text/csv',
        text: buildTradesCsv(trades),
      });
    } catch (error) {
      logError(error);
      showToast({ message: SHARE_FAILURE_MESSAGE, isError: true });
    }
    setIsSharing(false);
  }

  return (
    <Button
      label="Share CSV"
      icon="share-outline"
      isBusy={isSharing}
      onPress={() => void shareCsv()}
    />
  );
}
