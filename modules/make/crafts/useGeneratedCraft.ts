import { useState } from 'react';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RouteParams } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { generateCraft, pickNextCraftSeed } from '@/printables/crafts';
import { buildCraftDocument } from '@/printables/documents';
import { createSeed } from '@/services/ids';

import type { GeneratedItemActionsProps } from '../GeneratedItemActions';

export function useGeneratedCraft(request: RouteParams['GeneratedCraft']) {
  const [seed, setSeed] = useState(request.seed);
  const savedCrafts = useFamilyData((data) => data.crafts);
  const craft = { ...generateCraft({ ...request, seed }), childId: request.childId };
  useAnnouncement(craft.title);

  const actions: GeneratedItemActionsProps = {
    isSaved: savedCrafts.some((saved) => saved.seed === seed && saved.title === craft.title),
    createSaveOperation: (id) => ({ type: 'createCraft', input: { ...craft, id } }),
    buildDocument: (setup) => buildCraftDocument(craft, setup),
    onRegenerate: () => setSeed(pickNextCraftSeed(request, craft.designId, createSeed())),
  };
  return { craft, actions };
}
