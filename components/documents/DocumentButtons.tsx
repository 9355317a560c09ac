import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import type { DocumentBuilder } from '@/services/documents/exportDocument';

import { useDocumentExport } from './useDocumentExport';

type DocumentButtonsProps = {
  /** Null disables the buttons. */
  buildDocument: DocumentBuilder | null;
};

export function DocumentButtons({ buildDocument }: DocumentButtonsProps) {
  const { pendingAction, printDocument, shareDocument } = useDocumentExport();
  const isUnavailable = buildDocument === null || pendingAction !== null;

  return (
    <ButtonRow>
      <Button
        label="Share"
        icon="share"
        variant="secondary"
        isLoading={pendingAction === 'share'}
        isDisabled={isUnavailable}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        onPress={() => buildDocument && shareDocument(buildDocument)}
      />
      <Button
        label="Print"
        icon="printer"
        isLoading={pendingAction === 'print'}
        isDisabled={isUnavailable}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        onPress={() => buildDocument && printDocument(buildDocument)}
      />
    </ButtonRow>
  );
}
