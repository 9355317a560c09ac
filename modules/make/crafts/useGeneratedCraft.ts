import { useEffect, useState } from 'react';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RouteParams } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { generateCraft } from '@/printables/crafts';
import { buildCraftDocument } from '@/printables/documents';

import type { GeneratedItemActionsProps } from '../GeneratedItemActions';
import { createCraftSeed, recordShownDesign } from './craftSeeds';

export function useGeneratedCraft(request: RouteParams['GeneratedCraft']) {
  const [seed, setSeed] = useState(request.seed);
  const savedCrafts = useFamilyData((data) => data.crafts);
  const craft = { ...generateCraft({ ...request, seed }), childId: request.childId };
  useAnnouncement(craft.title);
  useEffect(() => recordShownDesign(craft.designId), [craft.designId]);

  const actions: GeneratedItemActionsProps = {
    isSaved: savedCrafts.some((saved) => saved.seed === seed && saved.title === craft.title),
    createSaveOperation: (id) => ({ type: 'createCraft', input: { ...craft, id } }),
    buildDocument: (setup) => buildCraftDocument(craft, setup),
    onRegenerate: () => setSeed(createCraftSeed(request)),
  };
  return { craft, actions };
}
