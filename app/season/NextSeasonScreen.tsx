import { SubmitFooter } from '@/components/SubmitFooter';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NextSeasonFields, useNextSeasonForm } from '@/modules/season';

export function NextSeasonScreen() {
  const { form, submitForm, isSubmitting } = useNextSeasonForm();
  return (
    <DetailScreen
      title="Next season"
      footer={
        <SubmitFooter
          control={form.control}
          label="Start next season"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <NextSeasonFields form={form} />
    </DetailScreen>
  );
}
