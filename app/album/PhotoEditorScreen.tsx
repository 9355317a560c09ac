import { SubmitFooter } from '@/components/SubmitFooter';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { PhotoForm, usePhotoEditor } from '@/modules/album';

export function PhotoEditorScreen({ route }: ScreenProps<'PhotoEditor'>) {
  const { control, photo, isSubmitting, submitForm } = usePhotoEditor(route.params.photoId);
  return (
    <DetailScreen
      title="Edit photo"
      footer={
        <SubmitFooter
          control={control}
          label="Save"
          isLoading={isSubmitting}
          isDisabled={!photo}
          onPress={submitForm}
        />
      }
    >
      <PhotoForm control={control} photo={photo} />
    </DetailScreen>
  );
}
