import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FamilyFields, useFamilyEditor } from '@/modules/family';

export function FamilyDetailsScreen() {
  const { form, isSubmitting, submitForm } = useFamilyEditor();
  return (
    <DetailScreen
      title="Family details"
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FamilyFields form={form} />
    </DetailScreen>
  );
}
