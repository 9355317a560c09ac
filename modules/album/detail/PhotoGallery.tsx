import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { FittedPhoto } from './FittedPhoto';
import { PhotoStage } from './PhotoStage';
import { ZOOM_OPTIONS } from './zoomOptions';

type PhotoGalleryProps = {
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
};

/** Swipe, pinch and double tap, each with a button that does the same. */
export function PhotoGallery({ photoIds, index, onIndexChange }: PhotoGalleryProps) {
  const navigation = useNavigation();
  const galleryRef = useRef<GalleryRefType>(null);

  function openZoom() {
    const photoId = photoIds[index];
    if (photoId) navigation.navigate('PhotoZoom', { photoId });
  }

  return (
    <>
      <PhotoStage>
        {(stageSize) => (
          <Gallery
            {...ZOOM_OPTIONS}
            ref={galleryRef}
            data={photoIds}
            initialIndex={index}
            windowSize={3}
            gap={SPACE.lg}
            tapOnEdgeToItem={false}
            keyExtractor={(photoId) => photoId}
            renderItem={(photoId, itemIndex) => (
              <FittedPhoto
                photoId={photoId}
                stageSize={stageSize}
                isOffScreen={itemIndex !== index}
              />
            )}
            onIndexChange={onIndexChange}
          />
        )}
      </PhotoStage>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          variant="plain"
          isDisabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <Text
          variant="label"
          tone="muted"
          aria-live="polite"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {index + 1} of {photoIds.length}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next photo"
          variant="plain"
          isDisabled={index === photoIds.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
        <View style={styles.zoomButton}>
          <IconButton icon="maximize-2" label="Zoom" variant="plain" onPress={openZoom} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  zoomButton: { position: 'absolute', right: SPACE.xs },
});
