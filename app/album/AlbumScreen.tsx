import { TabHeaderActions } from '@/components/TabHeaderActions';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatCount } from '@/domain/text';
import { useFamilyData } from '@/hooks/useFamilyData';
import { AlbumBrowser, EmptyAlbum } from '@/modules/album';

export function AlbumScreen() {
  const photoCount = useFamilyData((data) => data.photos.length);
  const isEmpty = photoCount === 0;

  return (
    <TabScreen
      eyebrow="Memories"
      title="Album"
      subtitle={`${isEmpty ? 'Every hiding spot' : formatCount(photoCount, 'photo')}, just for your family`}
      actions={<TabHeaderActions />}
      isScrollable={isEmpty}
    >
      {isEmpty ? <EmptyAlbum /> : <AlbumBrowser />}
    </TabScreen>
  );
}
