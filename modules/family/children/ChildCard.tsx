import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { listChoiceOptions } from '@/components/ui/choiceOption';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { getChildAge } from '@/domain/children';
import type { Child } from '@/domain/records';

type ChildCardProps = { child: Child; index: number; currentYear: number; onPress: () => void };

export function ChildCard({ child, index, currentYear, onPress }: ChildCardProps) {
  const age = getChildAge(child, currentYear);
  const birthText =
    age === 0 ? `Born ${child.birthYear}` : `Born ${child.birthYear} · ${age} this year`;

  return (
    <Card
      aria-label={[child.name, birthText, ...child.interests].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <Avatar name={child.name} index={index} size={44} />
        <View style={styles.texts}>
          <Text variant="subheading">{child.name}</Text>
          <Text variant="small" tone="muted">
            {birthText}
          </Text>
        </View>
        <Icon name="edit-3" size={18} tone="muted" />
      </View>
      {child.interests.length > 0 && (
        <ChipRow>
          {listChoiceOptions(child.interests).map(({ value, label }) => (
            <Chip key={value} label={label} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
