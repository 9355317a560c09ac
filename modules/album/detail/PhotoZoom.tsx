import { useRef } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { FittedPhoto } from './FittedPhoto';
import { PhotoStage } from './PhotoStage';
import { ZOOM_OPTIONS } from './zoomOptions';

type PhotoZoomProps = { photoId: string };

const ZOOM_STEP_FACTOR = 2;

export function PhotoZoom({ photoId }: PhotoZoomProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function multiplyScale(factor: number) {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <>
      <PhotoStage>
        {(stageSize) => (
          <ResumableZoom {...ZOOM_OPTIONS} ref={zoomRef} extendGestures>
            <FittedPhoto photoId={photoId} stageSize={stageSize} />
          </ResumableZoom>
        )}
      </PhotoStage>
      <PinnedFooter>
        <ButtonRow>
          <Button
            label="Zoom out"
            icon="zoom-out"
            variant="secondary"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
          />
          <Button
            label="Zoom in"
            icon="zoom-in"
            variant="secondary"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
          />
        </ButtonRow>
      </PinnedFooter>
    </>
  );
}
