import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDispatch } from '@/components/useDispatch';

import { getItemTitle, isCraft, type SavedItem } from './savedItems';

type DeleteItemButtonProps = {
  item: SavedItem;
  /** Called before the deletion, so that a screen can close while its item still exists. */
  onConfirm?: () => void;
};

export function DeleteItemButton({ item, onConfirm }: DeleteItemButtonProps) {
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const title = getItemTitle(item);

  async function deleteItem() {
    const isConfirmed = await confirm({
      title: isCraft(item) ? 'Delete this craft?' : 'Delete this coloring page?',
      message: `“${title}” will be removed from Saved for your whole family.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    await dispatch({
      type: isCraft(item) ? 'deleteCraft' : 'deleteColoringPage',
      input: { id: item.id },
    });
  }

  return <IconButton icon="trash-2" label={`Delete ${title}`} onPress={deleteItem} />;
}
