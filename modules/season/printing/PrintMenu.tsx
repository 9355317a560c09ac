import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { Drawing } from '@/components/ui/Drawing';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Tile } from '@/components/ui/Tile';
import type { Tone } from '@/constants/palette';
import { drawMascot, type MascotScene } from '@/printables/mascot';

import { TileRow } from '../TileRow';
import { LETTER_TITLES } from './letterTemplates';

type DocumentTileProps = {
  title: string;
  subtitle: string;
  scene: MascotScene;
  tone: Tone;
  onPress: () => void;
};

function DocumentTile({ scene, ...tileProps }: DocumentTileProps) {
  // The drawing follows the first paint.
  const isDrawn = useDeferredValue(true, false);
  return (
    <Tile
      {...tileProps}
      aria-label={tileProps.title}
      pictureAspectRatio={1.3}
      picture={isDrawn && <Drawing svg={drawMascot(scene)} width="100%" height="84%" />}
    />
  );
}

export function PrintMenu() {
  const navigation = useNavigation();
  return (
    <>
      <TileRow>
        <DocumentTile
          title="Season plan"
          subtitle="Every night’s steps and props, for grown-ups"
          scene="planner"
          tone="frost"
          onPress={() => navigation.navigate('SeasonPlan', {})}
        />
        <DocumentTile
          title="Note cards"
          subtitle="Your elf’s notes, ready to cut out"
          scene="make"
          tone="gold"
          onPress={() => navigation.navigate('NoteCards', {})}
        />
      </TileRow>
      <TileRow>
        <DocumentTile
          title={LETTER_TITLES.arrival}
          subtitle="A hello for the first morning"
          scene="welcome"
          tone="pine"
          onPress={() => navigation.navigate('LetterEditor', { occasion: 'arrival' })}
        />
        <DocumentTile
          title={LETTER_TITLES.goodbye}
          subtitle="A farewell for the last morning"
          scene="celebrating"
          tone="cranberry"
          onPress={() => navigation.navigate('LetterEditor', { occasion: 'goodbye' })}
        />
      </TileRow>
      <SettingsGroup>
        <SettingsRow
          label="Keepsake book"
          description="The season’s photos and notes, for the children to keep"
          icon="book-open"
          tone="gold"
          onPress={() => navigation.navigate('Keepsake')}
        />
      </SettingsGroup>
    </>
  );
}
