import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DocumentPreview } from '@/components/documents';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { formatSeasonYears } from '@/domain/season';
import { buildKeepsakeDocument } from '@/printables/documents';

import { getPreviewContents, hasContents, toPrintablePages } from './keepsakeContents';
import { MissingPhotoList } from './MissingPhotoList';
import type { Keepsake } from './useKeepsake';
import type { FinishedBuild } from './useKeepsakeBuild';

type KeepsakeBodyProps = { keepsake: Keepsake };

type BookPreviewProps = {
  cover: Keepsake['cover'];
  /** Without it, only the cover is shown. */
  build: FinishedBuild | undefined;
};

function BookPreview({ cover, build }: BookPreviewProps) {
  const pages = build
    ? toPrintablePages(getPreviewContents(build.contents), build.loadedPhotos)
    : { days: [], otherPhotos: [] };
  return (
    <DocumentPreview
      label="Preview of the keepsake book"
      buildDocument={(setup) => buildKeepsakeDocument({ ...cover, ...pages }, setup)}
    />
  );
}

function EmptyBookPanel() {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.inset}>
      <EmptyPanel
        scene="album"
        title="Nothing for the book yet"
        message="It fills up as the days go by, with each morning’s spot, note and photos."
        action={{
          label: 'Open the Album',
          onPress: () => navigation.navigate('Tabs', { screen: 'Album' }, { pop: true }),
        }}
      />
    </ScrollView>
  );
}

function BookContent({ keepsake: { build, contents, cover } }: KeepsakeBodyProps) {
  if (!hasContents(contents)) return <EmptyBookPanel />;
  if (build.phase === 'incomplete') return <MissingPhotoList missingPhotos={build.missingPhotos} />;
  return <BookPreview cover={cover} build={build.phase === 'ready' ? build : undefined} />;
}

export function KeepsakeBody({ keepsake }: KeepsakeBodyProps) {
  const { seasons, selectSeason, cover } = keepsake;
  return (
    <>
      {seasons.length > 1 && (
        <View style={styles.inset}>
          <SingleChoiceChips
            label="Season"
            isLabelHidden
            isScrollable
            options={seasons.map((season) => ({
              value: season.seasonStart,
              label: formatSeasonYears(season),
            }))}
            value={cover.season.seasonStart}
            onChange={selectSeason}
          />
        </View>
      )}
      <BookContent keepsake={keepsake} />
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm } });
