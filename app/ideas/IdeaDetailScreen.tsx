import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/constants/routes';
import { findById } from '@/domain/familyData';
import { useIdeaCatalog } from '@/hooks/useIdeaCatalog';
import {
  AddToDayButton,
  ExclusionSwitch,
  FavoriteButton,
  IdeaInstructions,
  IdeaOverview,
} from '@/modules/ideas';

export function IdeaDetailScreen({ route, navigation }: ScreenProps<'IdeaDetail'>) {
  const { ideaId } = route.params;
  const idea = findById(useIdeaCatalog(), ideaId);

  if (!idea) {
    return (
      <DetailScreen title="Idea">
        <EmptyPanel
          scene="puzzled"
          title="This idea was deleted"
          message="Days that already use it keep their plans."
          action={{ label: 'Back to Ideas', onPress: navigation.goBack }}
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title="Idea"
      iconActions={
        <>
          {idea.familyId !== null && (
            <IconButton
              icon="edit-2"
              label="Edit idea"
              onPress={() => navigation.navigate('IdeaEditor', { ideaId })}
            />
          )}
          <FavoriteButton ideaId={ideaId} label="Favorite" />
        </>
      }
      footer={<AddToDayButton idea={idea} />}
    >
      <IdeaOverview idea={idea} />
      <IdeaInstructions idea={idea} />
      <ExclusionSwitch ideaId={ideaId} />
    </DetailScreen>
  );
}
