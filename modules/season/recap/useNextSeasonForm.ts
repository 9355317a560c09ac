import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { showToast } from '@/components/ui/showToast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFormSubmit } from '@/components/useFormSubmit';
import type { Season } from '@/domain/season';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { useMorningDate } from '@/hooks/useToday';

import { createNextSeasonSchema, proposeNextSeason } from './nextSeason';

export function useNextSeasonForm() {
  const { session } = useServices();
  const readFamilyData = useFamilyDataReader();
  const morningDate = useMorningDate();
  const [family] = useState(() => readFamilyData().family);
  const { name, elfName } = family;
  const form = useForm({
    resolver: zodResolver(createNextSeasonSchema(family)),
    defaultValues: { name, elfName, ...proposeNextSeason(family, morningDate) },
  });
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function startSeason({ seasonStart, seasonEnd }: Season) {
    // A season is over from noon of its last day, when only the morning date is past its end.
    const input = { seasonStart, seasonEnd, today: morningDate };
    return session.dispatch({ type: 'updateFamily', input });
  }

  function handleSaved() {
    showToast({ message: 'Your next season is ready to plan', tone: 'success' });
    leaveScreen();
  }

  return { form, ...useFormSubmit(form, startSeason, handleSaved) };
}
