import type { ImportFailure } from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { JournalGuard } from '../../components/JournalGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../services/ServicesContext';
import { FailureState } from './FailureState';
import { FileImport } from './FileImport';
import { ImportStart } from './ImportStart';
import { pickTradebookFile, type TradebookFile } from './pickTradebookFile';

export function TradebookImportScreen(): ReactNode {
  const services = useServices();
  const [file, setFile] = useState<TradebookFile | ImportFailure | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    setFile(await pickTradebookFile(services));
    setIsPicking(false);
  }

  function clearFile(): void {
    setFile(null);
  }

  return (
    <Screen>
      <StackHeader title="Import tradebook" />
      <JournalGuard>
        {file === null && (
          <ImportStart isPicking={isPicking} onChooseFile={() => void chooseFile()} />
        )}
        {file?.status === 'failed' && <FailureState failure={file} onRestart={clearFile} />}
        {file?.status === 'read' && <FileImport fileText={file.text} onRestart={clearFile} />}
      </JournalGuard>
    </Screen>
  );
}
