import { findById } from '@/domain/familyData';
import type { Photo } from '@/domain/records';
import { useFamilyData } from '@/hooks/useFamilyData';

/** Undefined once the photo has been deleted. */
export function usePhoto(photoId: string | undefined): Photo | undefined {
  return useFamilyData((data) => findById(data.photos, photoId));
}

/** The title of the plan to which `photo` is linked. */
export function useSpotTitle(photo: Photo | undefined): string | undefined {
  return useFamilyData((data) => findById(data.dayPlans, photo?.dayPlanId)?.spotTitle);
}
