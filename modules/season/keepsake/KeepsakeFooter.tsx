import { StyleSheet, View } from 'react-native';

import { DocumentButtons } from '@/components/documents';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatCount } from '@/domain/text';
import { buildKeepsakeDocument } from '@/printables/documents';

import { listAllPhotos } from '../seasonContents';
import { isPreviewTruncated, toPrintablePages } from './keepsakeContents';
import type { Keepsake } from './useKeepsake';
import type { FinishedBuild } from './useKeepsakeBuild';

type KeepsakeFooterProps = { keepsake: Keepsake };

function describeContents({ contents, seasonPhotoCount }: Keepsake): string {
  const dayCountText = formatCount(contents.days.length, 'day');
  const photoCount = listAllPhotos(contents).length;
  return photoCount < seasonPhotoCount
    ? `${dayCountText} and ${photoCount} of your ${seasonPhotoCount} photos, each day’s favorites first.`
    : `${dayCountText} and ${formatCount(photoCount, 'photo')}, with no setup secrets.`;
}

function describeResult({ contents, missingPhotos }: FinishedBuild): string {
  const omission =
    missingPhotos.length > 0 ? `, without ${formatCount(missingPhotos.length, 'photo')}` : '';
  const previewHint = isPreviewTruncated(contents) ? ' These are its first pages.' : '';
  return `Your book is ready${omission}.${previewHint}`;
}

export function KeepsakeFooter({ keepsake }: KeepsakeFooterProps) {
  const { build, cover, contents, startBuild, cancelBuild, acceptMissingPhotos } = keepsake;

  switch (build.phase) {
    case 'idle':
      return (
        <>
          <Text
            variant="small"
            tone="muted"
            isCentered
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {describeContents(keepsake)}
          </Text>
          <Button
            label="Make the book"
            icon="book-open"
            onPress={() => void startBuild(contents)}
          />
        </>
      );
    case 'loading':
      return (
        <View style={styles.row}>
          <View style={styles.progress}>
            <Text variant="label" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
              Adding photos: {build.finishedCount} of {build.totalCount}
            </Text>
            <ProgressBar label="Adding photos" value={build.finishedCount} max={build.totalCount} />
          </View>
          <Button label="Cancel" variant="secondary" onPress={cancelBuild} />
        </View>
      );
    case 'incomplete':
      return (
        <ButtonRow>
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => void startBuild(build.contents, build.loadedPhotos)}
          />
          <Button label="Continue anyway" onPress={acceptMissingPhotos} />
        </ButtonRow>
      );
    case 'ready': {
      const book = { ...cover, ...toPrintablePages(build.contents, build.loadedPhotos) };
      return (
        <>
          <Text
            variant="small"
            tone="pine"
            isCentered
            aria-live="polite"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {describeResult(build)}
          </Text>
          <DocumentButtons buildDocument={(setup) => buildKeepsakeDocument(book, setup)} />
        </>
      );
    }
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  progress: { flex: 1, gap: SPACE.sm },
});
