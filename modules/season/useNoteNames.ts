import { getNoteNames, type NoteNames } from '@/domain/notes';
import { useFamilyData } from '@/hooks/useFamilyData';

export function useNoteNames(): NoteNames {
  const family = useFamilyData((data) => data.family);
  const children = useFamilyData((data) => data.children);
  return getNoteNames({ family, children });
}
