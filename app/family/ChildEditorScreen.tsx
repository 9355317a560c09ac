import { SubmitFooter } from '@/components/SubmitFooter';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/constants/routes';
import { ChildForm, useChildEditor } from '@/modules/family';

export function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>) {
  const { childId } = route.params;
  const { form, child, isDeletedElsewhere, isSubmitting, submitForm, deleteChild } =
    useChildEditor(childId);

  return (
    <DetailScreen
      title={childId ? 'Edit child' : 'Add child'}
      iconActions={
        child && (
          <IconButton
            icon="trash-2"
            label="Delete child"
            tone="cranberry"
            onPress={() => void deleteChild(child)}
          />
        )
      }
      footer={
        <SubmitFooter
          control={form.control}
          label="Save"
          isLoading={isSubmitting}
          isDisabled={isDeletedElsewhere}
          onPress={submitForm}
        />
      }
    >
      <ChildForm form={form} isDeletedElsewhere={isDeletedElsewhere} />
    </DetailScreen>
  );
}
