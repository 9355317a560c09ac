import { IconButton } from '@/components/ui/IconButton';
import { useDispatch } from '@/components/useDispatch';
import { useFamilyData } from '@/hooks/useFamilyData';

type FavoriteButtonProps = { ideaId: string; label: string; variant?: 'plain' };

export function FavoriteButton({ ideaId, ...buttonProps }: FavoriteButtonProps) {
  const dispatch = useDispatch();
  const isFavorite = useFamilyData((data) => data.family.favoriteIdeaIds.includes(ideaId));
  const type = isFavorite ? 'removeFavoriteIdea' : 'addFavoriteIdea';
  return (
    <IconButton
      {...buttonProps}
      icon="heart"
      tone={isFavorite ? 'cranberry' : 'neutral'}
      isSelected={isFavorite}
      onPress={() => void dispatch({ type, input: { id: ideaId } })}
    />
  );
}
