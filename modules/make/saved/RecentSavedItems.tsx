import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';

import { SavedItemTile, TILE_MARGIN } from './SavedItemTile';
import { useSavedItems } from './useSavedItems';

const RECENT_ITEM_COUNT = 2;

export function RecentSavedItems() {
  const navigation = useNavigation();
  const items = useSavedItems().slice(0, RECENT_ITEM_COUNT);
  if (items.length === 0) return null;

  return (
    <View>
      <SectionHeading
        title="Recently saved"
        action={{ label: 'See all', onPress: () => navigation.navigate('SavedItems') }}
      />
      <View style={styles.row}>
        {items.map((item) => (
          <View key={item.id} style={styles.cell}>
            <SavedItemTile item={item} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -TILE_MARGIN },
  cell: { width: `${100 / RECENT_ITEM_COUNT}%` },
});
