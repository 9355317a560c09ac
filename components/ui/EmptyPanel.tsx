import { View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';
import { drawMascot, type MascotScene } from '@/printables/mascot';

import { Button, type ButtonAction } from './Button';
import { Drawing } from './Drawing';
import { Text } from './Text';

type EmptyPanelProps = {
  scene: MascotScene;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

const DRAWING_HEIGHT = 132;

export function EmptyPanel({ scene, title, message, action, secondaryAction }: EmptyPanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Drawing svg={drawMascot(scene)} width="100%" height={DRAWING_HEIGHT} />
      <View style={styles.texts}>
        <Text variant="subheading" headingLevel={2} isCentered>
          {title}
        </Text>
        <Text variant="small" tone="muted" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  panel: {
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.neutral.border,
  },
  texts: { alignSelf: 'stretch', gap: SPACE.xs, paddingBottom: SPACE.xs },
}));
