import { usePhotoState } from '@/hooks/usePhotoState';

import { ImportOutcome } from './ImportOutcome';
import { ImportProgressCard } from './ImportProgressCard';

/** Mounted beside the screens: an import outlives its button, and may even start at launch. */
export function PhotoImportHost() {
  const progress = usePhotoState((state) => state.importProgress);
  const report = usePhotoState((state) => state.importReports[0]);
  return (
    <>
      {progress && <ImportProgressCard {...progress} />}
      {report && <ImportOutcome report={report} />}
    </>
  );
}
