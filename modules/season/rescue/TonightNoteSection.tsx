import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';

import { ElfNote } from '../ElfNote';
import { useTonightNote, type NoteStatus } from './useTonightNote';

type TonightNoteSectionProps = { elfNote: string };

function describeStatus(status: NoteStatus, dateText: string): string {
  const descriptions: Record<NoteStatus, string> = {
    available: `For the morning of ${dateText}. It replaces any note on that day.`,
    applied: `This note is on the plan for the morning of ${dateText}.`,
    dayDone: `${dateText} is already done, so its note stays. You can copy this one by hand.`,
    outOfSeason: 'Tonight is outside your season. You can copy this note by hand.',
  };
  return descriptions[status];
}

export function TonightNoteSection({ elfNote }: TonightNoteSectionProps) {
  const navigation = useNavigation();
  const { date, status, applyNote } = useTonightNote(elfNote);

  return (
    <View style={styles.section}>
      <SectionHeading title="A note for tonight" />
      <Card style={styles.card}>
        <ElfNote text={elfNote} />
        {status === 'available' && (
          <Button label="Put on tonight’s plan" icon="edit-3" onPress={applyNote} />
        )}
        <Text variant="small" tone={status === 'applied' ? 'pine' : 'muted'}>
          {describeStatus(status, formatDate(date, 'long'))}
        </Text>
        {status === 'applied' && (
          <Button
            label="Print note card"
            icon="printer"
            variant="secondary"
            onPress={() => navigation.navigate('NoteCards', { date })}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm }, card: { gap: SPACE.md } });
