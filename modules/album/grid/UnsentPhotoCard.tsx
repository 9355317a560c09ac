import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { useRequest } from '@/components/useRequest';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { useServices } from '@/hooks/useServices';

import { LocalImage } from '../images/LocalImage';

type UnsentPhotoCardProps = {
  fileName: string;
  message: string;
  onDelete: () => void;
  onRetry?: () => void;
};

/** A file that cannot be uploaded. It may be the only copy, so only the user deletes it. */
export function UnsentPhotoCard({ fileName, message, onDelete, onRetry }: UnsentPhotoCardProps) {
  const { photos } = useServices();
  const confirm = useConfirm();
  const { runRequest } = useRequest();

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It never reached the album, so Merrynook has no other copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Card edgeTone="cranberry" style={styles.card}>
      <PictureRow
        picture={
          <View style={styles.thumbnail}>
            <LocalImage fileName={fileName} contentFit="cover" />
          </View>
        }
      >
        <Text variant="bodyStrong">Only on this phone</Text>
        <Text variant="small" tone="muted">
          {message}
        </Text>
      </PictureRow>
      <ButtonRow>
        {onRetry && <Button label="Retry" variant="tinted" isCompact onPress={onRetry} />}
        <Button
          label="Share"
          variant="secondary"
          isCompact
          onPress={() => void runRequest(() => photos.shareUnsentFile(fileName))}
        />
        <Button label="Delete" variant="danger" isCompact onPress={() => void deletePhoto()} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  thumbnail: { width: 64, height: 64, overflow: 'hidden', borderRadius: RADII.control },
});
