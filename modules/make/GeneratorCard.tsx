import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';

type GeneratorCardProps = { onGenerate: () => void; children: ReactNode };

export function GeneratorCard({ onGenerate, children }: GeneratorCardProps) {
  return (
    <Card style={styles.card}>
      {children}
      <Button label="Generate" icon="star" onPress={onGenerate} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg, borderRadius: RADII.sheet } });
