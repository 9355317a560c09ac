import { useState } from 'react';

import type { Season } from '@/domain/season';
import { useFamilyData, useFamilyDataReader } from '@/hooks/useFamilyData';
import { useToday } from '@/hooks/useToday';

import { getSeasonContents, listAllPhotos } from '../seasonContents';
import { useCurrentSeason } from '../useCurrentSeason';
import { useNoteNames } from '../useNoteNames';
import { useSeasonContents } from '../useSeasonContents';
import { getKeepsakeContents, hasContents } from './keepsakeContents';
import { useKeepsakeBuild } from './useKeepsakeBuild';

export type Keepsake = ReturnType<typeof useKeepsake>;

/** Without `initialSeason`, it starts on the latest season that has anything to show. */
export function useKeepsake(initialSeason: Season | undefined) {
  const readFamilyData = useFamilyDataReader();
  const familyName = useFamilyData((data) => data.family.name);
  const pastSeasons = useFamilyData((data) => data.family.pastSeasons);
  const currentSeason = useCurrentSeason();
  const names = useNoteNames();
  const today = useToday();
  const builder = useKeepsakeBuild();
  const seasons = [...pastSeasons, currentSeason].reverse();

  function hasBook(candidate: Season): boolean {
    return hasContents(getKeepsakeContents(getSeasonContents(readFamilyData(), candidate), today));
  }

  const [season, setSeason] = useState(
    () => initialSeason ?? seasons.find(hasBook) ?? currentSeason,
  );
  const seasonContents = useSeasonContents(season);

  function selectSeason(seasonStart: string) {
    if (seasonStart === season.seasonStart) return;
    builder.cancelBuild();
    setSeason(seasons.find((candidate) => candidate.seasonStart === seasonStart) ?? currentSeason);
  }

  return {
    ...builder,
    seasons,
    selectSeason,
    cover: { ...names, familyName, season },
    contents: getKeepsakeContents(seasonContents, today),
    seasonPhotoCount: listAllPhotos(seasonContents).length,
  };
}
