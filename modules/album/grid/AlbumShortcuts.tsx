import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { AddPhotoTile } from '../adding/AddPhotoTile';

export function AlbumShortcuts() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <AddPhotoTile style={styles.tile} />
      <Card
        aria-label="Keepsake book"
        onPress={() => navigation.navigate('Keepsake')}
        style={styles.tile}
      >
        <IconBadge icon="book-open" tone="gold" size={44} />
        <Text variant="label" isCentered maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
          Keepsake book
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.md },
});
