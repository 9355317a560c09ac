import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { CraftDetails, GeneratedItemActions, useGeneratedCraft } from '@/modules/make';

export function GeneratedCraftScreen({ route }: ScreenProps<'GeneratedCraft'>) {
  const { craft, actions } = useGeneratedCraft(route.params);
  const scrollRef = useRef<ScrollView>(null);

  function showNextCraft() {
    actions.onRegenerate();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <DetailScreen
      title="Craft"
      scrollRef={scrollRef}
      footer={<GeneratedItemActions {...actions} onRegenerate={showNextCraft} />}
    >
      <CraftDetails craft={craft} />
    </DetailScreen>
  );
}
