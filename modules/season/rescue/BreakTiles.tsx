import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tile } from '@/components/ui/Tile';
import { SPACE } from '@/constants/spacing';

import { TileRow } from '../TileRow';
import { AWAY_SCENE, REST_SCENE, type BreakScene } from './breakScenes';
import { CoverDaysSheet } from './CoverDaysSheet';

export function BreakTiles() {
  const [openScene, setOpenScene] = useState<BreakScene | null>(null);
  return (
    <View style={styles.section}>
      <SectionHeading title="Take some nights off" />
      <TileRow>
        {[REST_SCENE, AWAY_SCENE].map((scene) => (
          <Tile
            key={scene.ideaId}
            title={scene.title}
            subtitle={scene.summary}
            aria-label={scene.title}
            picture={<IdeaPicture ideaId={scene.ideaId} />}
            onPress={() => setOpenScene(scene)}
          />
        ))}
      </TileRow>
      {openScene && <CoverDaysSheet scene={openScene} onClose={() => setOpenScene(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
