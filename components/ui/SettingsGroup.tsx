import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

type SettingsGroupProps = { title?: string; footnote?: string; children: ReactNode };

/** A card with a divider between its direct children. */
export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="small" tone="muted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACE.sm },
  card: { gap: 0, paddingVertical: SPACE.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
