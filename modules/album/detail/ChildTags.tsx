import { ChipRow } from '@/components/ui/ChipRow';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { useDispatch } from '@/components/useDispatch';
import type { Photo } from '@/domain/records';
import { useChildren } from '@/hooks/useChildren';

type ChildTagsProps = { photo: Photo };

/** Each tap saves at once, so that a parent can tag while swiping through the album. */
export function ChildTags({ photo }: ChildTagsProps) {
  const dispatch = useDispatch();
  const children = useChildren();
  if (children.length === 0) return null;

  return (
    <ChipRow role="group" aria-label="Children in this photo" isScrollable>
      {children.map(({ id: childId, name }) => {
        const isTagged = photo.childIds.includes(childId);
        const type = isTagged ? 'removeChildTag' : 'addChildTag';
        return (
          <SelectableChip
            key={childId}
            label={name}
            icon={isTagged ? 'user-check' : 'user-plus'}
            isSelected={isTagged}
            onPress={() => void dispatch({ type, input: { id: photo.id, childId } })}
          />
        );
      })}
    </ChipRow>
  );
}
