import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';

type LocalImageProps = { fileName: string; contentFit: ImageContentFit };

/** Fills its parent with a file from the upload queue. */
export function LocalImage({ fileName, contentFit }: LocalImageProps) {
  const { files } = useServices().platform;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: files.getPhotoUri(fileName) }}
      recyclingKey={fileName}
      contentFit={contentFit}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
