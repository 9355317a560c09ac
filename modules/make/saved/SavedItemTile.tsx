import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tile } from '@/components/ui/Tile';
import { SPACE } from '@/constants/spacing';

import { formatItemDetails, getItemKind, getItemTitle, type SavedItem } from './savedItems';
import { SavedItemThumbnail } from './SavedItemThumbnail';

type SavedItemTileProps = { item: SavedItem; cornerAction?: ReactNode };

/** Half of the gap between tiles, since FlashList has no gap between columns. */
export const TILE_MARGIN = SPACE.md / 2;

export function SavedItemTile({ item, cornerAction }: SavedItemTileProps) {
  const navigation = useNavigation();
  const title = getItemTitle(item);
  const details = formatItemDetails(item);

  return (
    <Tile
      title={title}
      subtitle={details}
      aria-label={`${title}, ${details}`}
      picture={<SavedItemThumbnail key={item.id} item={item} />}
      pictureAspectRatio={1.1}
      tone="frost"
      cornerAction={cornerAction}
      onPress={() => navigation.navigate('SavedItem', { kind: getItemKind(item), id: item.id })}
      style={styles.tile}
    />
  );
}

const styles = StyleSheet.create({ tile: { margin: TILE_MARGIN } });
