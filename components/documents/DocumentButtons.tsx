import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { DocumentBuilder } from '@/services/documents/exportDocument';

import { useDocumentExport } from './useDocumentExport';

type DocumentButtonsProps = { buildDocument: DocumentBuilder; isDisabled?: boolean };

export function DocumentButtons({ buildDocument, isDisabled = false }: DocumentButtonsProps) {
  const { pendingAction, printDocument, shareDocument } = useDocumentExport();
  const isUnavailable = isDisabled || pendingAction !== null;

  return (
    <ButtonRow>
      <Button
        label="Share"
        icon="share"
        variant="secondary"
        isLoading={pendingAction === 'share'}
        isDisabled={isUnavailable}
        onPress={() => shareDocument(buildDocument)}
      />
      <Button
        label="Print"
        icon="printer"
        isLoading={pendingAction === 'print'}
        isDisabled={isUnavailable}
        onPress={() => printDocument(buildDocument)}
      />
    </ButtonRow>
  );
}
