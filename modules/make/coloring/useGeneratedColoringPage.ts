import type { RouteParams } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { buildColoringDocument } from '@/printables/documents';

import type { GeneratedItemActionsProps } from '../GeneratedItemActions';
import { useGeneratedItem } from '../useGeneratedItem';
import { coloringPageGenerator } from './coloringPageGenerator';

export function useGeneratedColoringPage(choices: RouteParams['GeneratedColoringPage']) {
  const [page, regeneratePage] = useGeneratedItem(coloringPageGenerator, choices);
  const { theme, complexity, seed } = page;
  const savedPages = useFamilyData((data) => data.coloringPages);

  const actions: GeneratedItemActionsProps = {
    isSaved: savedPages.some(
      (saved) => saved.seed === seed && saved.theme === theme && saved.complexity === complexity,
    ),
    createSaveOperation: (id) => ({ type: 'createColoringPage', input: { ...page, id } }),
    buildDocument: (setup) => buildColoringDocument(page, setup),
    onRegenerate: regeneratePage,
  };
  return { page, actions };
}
