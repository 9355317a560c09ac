import { StyleSheet } from 'react-native';

import { DocumentButtons } from '@/components/documents';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useDispatch } from '@/components/useDispatch';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import type { Operation } from '@/domain/operations';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { DocumentBuilder } from '@/services/documents/exportDocument';
import { createId } from '@/services/ids';

export type GeneratedItemActionsProps = {
  isSaved: boolean;
  createSaveOperation: (id: string) => Operation;
  buildDocument: DocumentBuilder;
  onRegenerate: () => void;
};

export function GeneratedItemActions({
  isSaved,
  createSaveOperation,
  buildDocument,
  onRegenerate,
}: GeneratedItemActionsProps) {
  const dispatch = useDispatch();
  const runExclusively = useExclusiveTask();
  // The button confirms the save by itself, since a toast would cover Regenerate.
  useAnnouncement(isSaved ? 'Saved' : undefined);

  function saveItem() {
    runExclusively(() => dispatch(createSaveOperation(createId())));
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Regenerate"
          icon="refresh-cw"
          variant="secondary"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          onPress={onRegenerate}
        />
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          icon={isSaved ? 'check' : 'bookmark'}
          variant="tinted"
          isDisabled={isSaved}
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          onPress={saveItem}
          style={styles.saveButton}
        />
      </ButtonRow>
      <DocumentButtons buildDocument={buildDocument} />
    </>
  );
}

// About the width of Regenerate, which aligns the two rows and keeps them still after a save.
const styles = StyleSheet.create({ saveButton: { minWidth: 134 } });
