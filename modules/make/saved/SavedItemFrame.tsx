import { useNavigation } from '@react-navigation/native';

import { DocumentButtons } from '@/components/documents';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenBodyProps } from '@/components/ui/ScreenFrame';
import type { DocumentBuilder } from '@/services/documents/exportDocument';

import { formatColoringTitle } from '../labels';
import { DeleteItemButton } from './DeleteItemButton';
import { isCraft, type SavedItem } from './savedItems';

type SavedItemFrameProps = ScreenBodyProps & {
  item: SavedItem;
  /** Null until the item's artwork has loaded. */
  buildDocument: DocumentBuilder | null;
};

export const UNAVAILABLE_ARTWORK_TEXTS = {
  title: 'The drawing hasn’t arrived yet',
  message: 'Check your connection. It will appear here by itself, ready to print.',
};

export function SavedItemFrame({ item, buildDocument, ...bodyProps }: SavedItemFrameProps) {
  const navigation = useNavigation();
  return (
    <DetailScreen
      title={isCraft(item) ? 'Saved craft' : formatColoringTitle(item)}
      iconActions={<DeleteItemButton item={item} onConfirm={() => navigation.goBack()} />}
      footer={<DocumentButtons buildDocument={buildDocument} />}
      {...bodyProps}
    />
  );
}
