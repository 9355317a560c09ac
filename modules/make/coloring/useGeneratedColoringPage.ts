import { useState } from 'react';

import type { RouteParams } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { generateColoringPage } from '@/printables/coloring';
import { buildColoringDocument } from '@/printables/documents';
import { createSeed } from '@/services/ids';

import type { GeneratedItemActionsProps } from '../GeneratedItemActions';

export function useGeneratedColoringPage(request: RouteParams['GeneratedColoringPage']) {
  const { theme, complexity } = request;
  const [seed, setSeed] = useState(request.seed);
  const savedPages = useFamilyData((data) => data.coloringPages);
  const page = { theme, complexity, seed, svg: generateColoringPage({ theme, complexity, seed }) };

  const actions: GeneratedItemActionsProps = {
    isSaved: savedPages.some(
      (saved) => saved.seed === seed && saved.theme === theme && saved.complexity === complexity,
    ),
    createSaveOperation: (id) => ({ type: 'createColoringPage', input: { ...page, id } }),
    buildDocument: (setup) => buildColoringDocument(page, setup),
    onRegenerate: () => setSeed(createSeed()),
  };
  return { page, actions };
}
