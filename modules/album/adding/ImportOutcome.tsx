import { useEffect } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import type { ImportReport } from '@/services/photos/photoStore';

import { DayProposalSheet } from './DayProposalSheet';
import { describeAddedPhotos, describeFailures, listDayProposals } from './importReports';

type ImportOutcomeProps = { report: ImportReport };

/** A toast if there is nothing to decide or explain, and otherwise a sheet. */
export function ImportOutcome({ report }: ImportOutcomeProps) {
  const { dismissImportReport } = useServices().photos;
  const family = useFamilyData((data) => data.family);
  const proposals = listDayProposals(report, [family, ...family.pastSeasons]);
  const addedCount = report.importedPhotos.length;
  const pickedCount = addedCount + report.failureMessages.length;
  const successMessage = describeAddedPhotos(addedCount, report.dayDate);
  const failureMessage = describeFailures(report);
  const needsSheet = proposals.length > 0 || failureMessage !== null;
  const closeSheet = () => dismissImportReport(report);

  useEffect(() => {
    if (needsSheet) return;
    showToast({ message: successMessage, tone: 'success' });
    dismissImportReport(report);
  }, [needsSheet, successMessage, report, dismissImportReport]);

  if (proposals.length > 0) {
    return (
      <DayProposalSheet
        proposals={proposals}
        failureMessage={failureMessage}
        onClose={closeSheet}
      />
    );
  }
  if (!failureMessage) return null;
  return (
    <Sheet
      isOpen
      isGlobal
      title={addedCount > 0 ? `${addedCount} of ${pickedCount} photos added` : 'Nothing was added'}
      cancelLabel="OK"
      onClose={closeSheet}
    >
      <Banner tone="error" message={failureMessage} />
    </Sheet>
  );
}
