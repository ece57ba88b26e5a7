import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ListRow } from '@/components/ListRow';
import { Meter } from '@/components/Meter';
import { DeckFileError } from '@/domain/deckFile/deckFileError';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices } from '@/features/shell/hooks/useServices';
import { showNotice } from '@/features/shell/services/toasts';

import { exportDeck, exportForAnki, type OnProgress } from '../services/exportDeck';
import { importDeck } from '../services/importDeck';

interface Report {
  title: string;
  detail: string;
  /** Set while the work is under way. */
  share?: number;
}

/** The Settings rows that take the deck to a file and back. */
export function DeckTransfer(): ReactElement {
  const { deck, common } = useCatalogue();
  const services = useServices();
  const [report, setReport] = useState<Report>();
  const progressOf =
    (title: string): OnProgress =>
    (share) =>
      setReport({ title, detail: deck.keepOpen, share });

  const sending = useAction(
    async (makeFile: typeof exportDeck) => {
      try {
        // A small deck is done before a dialog could be read, and iOS cannot open a share sheet
        // while one is appearing.
        const hadCards = await makeFile(services, (share) => {
          if (share < 1) progressOf(deck.exporting)(share);
        });
        if (!hadCards) showNotice(deck.nothingToExport);
      } finally {
        setReport(undefined);
      }
    },
    () => deck.exportFailed,
  );

  const receiving = useAction(
    async () => {
      const file = await services.userFiles.choose();
      if (!file) return;
      const onProgress = progressOf(deck.importing);
      try {
        onProgress(0);
        const { added, changed } = await importDeck(services, file, onProgress);
        setReport({ title: deck.imported, detail: deck.importedDetail(added, changed) });
      } catch (error) {
        const fault = error instanceof DeckFileError ? error.fault : 'storage';
        setReport({ title: deck.notImported, detail: deck.importFaults[fault] });
      } finally {
        file.close();
      }
    },
    () => deck.importFaults.storage,
  );

  const dismiss = (): void => setReport(report?.share === undefined ? undefined : report);
  return (
    <>
      <ListRow
        icon="export"
        title={deck.exportDeck}
        detail={deck.exportDeckDetail}
        onPress={() => sending.run(exportDeck)}
      />
      <ListRow
        icon="import"
        title={deck.importDeck}
        detail={deck.importDeckDetail}
        onPress={receiving.run}
      />
      <ListRow
        icon="share"
        title={deck.exportAnki}
        detail={deck.exportAnkiDetail}
        onPress={() => sending.run(exportForAnki)}
      />
      {report && (
        <Dialog title={report.title} detail={report.detail} onDismiss={dismiss}>
          {report.share === undefined ? (
            <Button label={common.close} onPress={dismiss} />
          ) : (
            <Meter share={report.share} label={report.title} />
          )}
        </Dialog>
      )}
    </>
  );
}
