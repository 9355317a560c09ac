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
      footer={<Button label="Preview and print" icon="eye" onPress={editor.openPreview} />}
    >
      <LetterFields editor={editor} />
    </DetailScreen>
  );
}
