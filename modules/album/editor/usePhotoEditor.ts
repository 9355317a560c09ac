import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFormSubmit } from '@/components/useFormSubmit';
import { pickChangedFields } from '@/domain/changedFields';
import { dateSchema } from '@/domain/fields';
import { photoFields } from '@/domain/inputs';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { createId } from '@/services/ids';
import { toSuccess, type Result } from '@/services/result';

import { createDayLink } from '../albumPhotos';
import { usePhoto } from '../detail/usePhoto';

const photoFormSchema = z.object({
  note: photoFields.note,
  takenOn: photoFields.takenOn,
  dayDate: dateSchema.nullable(),
});
type PhotoFormValues = z.output<typeof photoFormSchema>;

export type PhotoEditor = ReturnType<typeof usePhotoEditor>;

export function usePhotoEditor(photoId: string) {
  const { session } = useServices();
  const readFamilyData = useFamilyDataReader();
  const photo = usePhoto(photoId);
  const [initialValues] = useState<PhotoFormValues>({
    note: photo?.note ?? '',
    takenOn: photo?.takenOn ?? '',
    dayDate: photo?.dayDate ?? null,
  });
  const form = useForm({ resolver: zodResolver(photoFormSchema), defaultValues: initialValues });
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function savePhoto(values: PhotoFormValues): Promise<Result<unknown>> {
    const changes = pickChangedFields(initialValues, values);
    if (Object.keys(changes).length === 0) return toSuccess(undefined);
    const dayLink = changes.dayDate
      ? { ...createDayLink(readFamilyData().dayPlans, changes.dayDate), sparePlanId: createId() }
      : {};
    return session.dispatch({
      type: 'updatePhoto',
      input: { ...changes, ...dayLink, id: photoId },
    });
  }

  return { ...useFormSubmit(form, savePhoto, () => leaveScreen()), control: form.control, photo };
}
