import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Sheet } from '@/components/ui/Sheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { formatDate, type CalendarDate } from '@/domain/dates';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PhotoSource } from '@/services/photos/photoImporter';

import { useAddPhotos } from './useAddPhotos';

type PhotoSourceSheetProps = { date?: CalendarDate; onClose: () => void };

type SourceOption = {
  source: PhotoSource;
  label: string;
  hint: string;
  icon: IconName;
  tone: Tone;
};

const SOURCE_OPTIONS: SourceOption[] = [
  { source: 'camera', label: 'Camera', hint: 'Take one now', icon: 'camera', tone: 'pine' },
  { source: 'library', label: 'Library', hint: 'Pick one or more', icon: 'image', tone: 'frost' },
];

export function PhotoSourceSheet({ date, onClose }: PhotoSourceSheetProps) {
  const styles = useStyles();
  const addPhotos = useAddPhotos(date);

  function selectSource(source: PhotoSource) {
    onClose();
    void addPhotos(source);
  }

  return (
    <Sheet
      isOpen
      title="Add photo"
      subtitle={
        date
          ? `A photo marks ${formatDate(date, 'medium')} as done.`
          : 'Only your family can see the album.'
      }
      onClose={onClose}
    >
      <View style={styles.options}>
        {SOURCE_OPTIONS.map(({ source, label, hint, icon, tone }) => (
          <SpringPressable
            key={source}
            aria-label={label}
            accessibilityHint={hint}
            onPress={() => selectSource(source)}
            style={styles.option}
          >
            <IconBadge icon={icon} tone={tone} size={56} />
            <View>
              <Text variant="bodyStrong" isCentered>
                {label}
              </Text>
              <Text variant="caption" tone="muted" isCentered>
                {hint}
              </Text>
            </View>
          </SpringPressable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACE.md },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xl,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
}));
