import { SubmitFooter } from '@/components/SubmitFooter';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { IdeaForm, useIdeaEditor } from '@/modules/ideas';

export function IdeaEditorScreen({ route }: ScreenProps<'IdeaEditor'>) {
  const { ideaId } = route.params;
  const { form, submitForm, isSubmitting, deleteIdea } = useIdeaEditor(ideaId);

  return (
    <DetailScreen
      title={ideaId ? 'Edit idea' : 'New idea'}
      footer={
        <SubmitFooter
          control={form.control}
          label="Save idea"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <IdeaForm form={form} />
      {ideaId !== undefined && (
        <Button
          label="Delete idea"
          variant="danger"
          icon="trash-2"
          onPress={() => deleteIdea(ideaId)}
        />
      )}
    </DetailScreen>
  );
}
