import { SubmitFooter } from '@/components/SubmitFooter';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FamilyFields, useFamilyEditor } from '@/modules/family';

export function FamilyDetailsScreen() {
  const { form, isSubmitting, submitForm } = useFamilyEditor();
  return (
    <DetailScreen
      title="Family details"
      footer={
        <SubmitFooter
          control={form.control}
          label="Save"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FamilyFields form={form} />
    </DetailScreen>
  );
}
