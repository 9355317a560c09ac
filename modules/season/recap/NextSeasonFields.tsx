import type { UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import type { FamilyDetails } from '@/domain/inputs';
import { SeasonFields } from '@/modules/family';

import { MascotHeading } from '../MascotHeading';
import { StorageSpotField } from './StorageSpotField';

type NextSeasonFieldsProps = { form: UseFormReturn<FamilyDetails> };

export function NextSeasonFields({ form }: NextSeasonFieldsProps) {
  return (
    <>
      <MascotHeading
        scene="planner"
        title="A fresh calendar"
        message="Suggestions will favor ideas that you didn’t use last time."
      />
      <SeasonFields form={form} />
      <StorageSpotField />
      <Banner
        tone="success"
        title="Nothing is deleted"
        message="Children, favorites, your own ideas, photos and saved items all stay. The season that ended moves to Past seasons."
      />
    </>
  );
}
