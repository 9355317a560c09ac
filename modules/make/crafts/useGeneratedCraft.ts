import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RouteParams } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { buildCraftDocument } from '@/printables/documents';

import type { GeneratedItemActionsProps } from '../GeneratedItemActions';
import { useGeneratedItem } from '../useGeneratedItem';
import { craftGenerator } from './craftGenerator';

export function useGeneratedCraft({ childId, options }: RouteParams['GeneratedCraft']) {
  const [generatedCraft, regenerateCraft] = useGeneratedItem(craftGenerator, options);
  const savedCrafts = useFamilyData((data) => data.crafts);
  const craft = { ...generatedCraft, childId };
  useAnnouncement(craft.title);

  const actions: GeneratedItemActionsProps = {
    isSaved: savedCrafts.some((saved) => saved.seed === craft.seed && saved.title === craft.title),
    createSaveOperation: (id) => ({ type: 'createCraft', input: { ...craft, id } }),
    buildDocument: (setup) => buildCraftDocument(craft, setup),
    onRegenerate: regenerateCraft,
  };
  return { craft, actions };
}
