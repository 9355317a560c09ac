import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

const TOOLS = [
  { route: 'Supplies', label: 'Supplies', icon: 'shopping-bag', tone: 'pine' },
  { route: 'PrintMenu', label: 'Print', icon: 'printer', tone: 'frost' },
  { route: 'PastSeasons', label: 'Past seasons', icon: 'archive', tone: 'gold' },
] as const;

export function SeasonTools() {
  const navigation = useNavigation();
  return (
    <View role="group" aria-label="Season tools" style={styles.row}>
      {TOOLS.map(({ route, label, icon, tone }) => (
        <Card
          key={route}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.tool}
        >
          <Icon name={icon} tone={tone} />
          <Text variant="caption" isCentered maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
});
