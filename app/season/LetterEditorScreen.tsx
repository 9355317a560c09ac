import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { LETTER_TITLES, LetterFields, useLetterEditor } from '@/modules/season';

export function LetterEditorScreen({ route }: ScreenProps<'LetterEditor'>) {
  const { occasion } = route.params;
  const editor = useLetterEditor(occasion);
  return (
    <DetailScreen
      title={LETTER_TITLES[occasion]}
      footer={
        <>
          {editor.failure && <Banner tone="error" isPinned message={editor.failure.message} />}
          <Button
            label="Preview and print"
            icon="eye"
            isDisabled={editor.error !== undefined}
            onPress={editor.openPreview}
          />
        </>
      }
    >
      <LetterFields editor={editor} />
    </DetailScreen>
  );
}
