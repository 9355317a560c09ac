import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { getYear } from '@/domain/dates';
import { MAX_COUNT } from '@/domain/limits';
import { useChildren } from '@/hooks/useChildren';
import { useToday } from '@/hooks/useToday';

import { ChildCard } from './ChildCard';

type ChildListProps = { onSkip: () => void };

export function ChildList({ onSkip }: ChildListProps) {
  const navigation = useNavigation();
  const children = useChildren();
  const currentYear = getYear(useToday());
  const addChild = () => navigation.navigate('ChildEditor', {});

  if (children.length === 0) {
    return (
      <EmptyPanel
        scene="children"
        title="Add a child to tailor crafts"
        message="A name and a birth year are enough. Hiding spots will suit their age too."
        action={{ label: 'Add child', icon: 'plus', onPress: addChild }}
        secondaryAction={{ label: 'Skip for now', onPress: onSkip }}
      />
    );
  }

  return (
    <View style={styles.list}>
      {children.map((child, index) => (
        <ChildCard
          key={child.id}
          child={child}
          index={index}
          currentYear={currentYear}
          onPress={() => navigation.navigate('ChildEditor', { childId: child.id })}
        />
      ))}
      {children.length < MAX_COUNT.children ? (
        <Button label="Add child" icon="plus" variant="tinted" onPress={addChild} />
      ) : (
        <Text variant="small" tone="muted" isCentered>
          A family can have up to {MAX_COUNT.children} children.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md, paddingBottom: SPACE.sm } });
