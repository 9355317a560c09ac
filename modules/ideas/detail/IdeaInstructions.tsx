import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { StepList } from '@/components/ui/StepList';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { findPropByName } from '@/content/props';
import type { CatalogIdea } from '@/domain/ideas';
import { fillNote, getNoteNames } from '@/domain/notes';
import { useFamilyData } from '@/hooks/useFamilyData';

type IdeaInstructionsProps = { idea: CatalogIdea };

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Card>{children}</Card>
    </View>
  );
}

function PropRow({ name }: { name: string }) {
  const prop = findPropByName(name);
  return (
    <SettingsRow
      label={name}
      description={prop && `Or use: ${prop.substitute}`}
      chips={prop && !prop.isCommon ? [{ label: 'To buy', tone: 'gold' }] : []}
    />
  );
}

export function IdeaInstructions({ idea }: IdeaInstructionsProps) {
  const elfName = useFamilyData((data) => data.family.elfName);
  const note = useFamilyData((data) => fillNote(idea.elfNote, getNoteNames(data)));

  return (
    <>
      {idea.steps.length > 0 && (
        <Section title="Setup">
          <StepList steps={idea.steps} />
        </Section>
      )}
      <SettingsGroup title="Props">
        {idea.props.length === 0 && <SettingsRow label="None needed" />}
        {idea.props.map((name, index) => (
          <PropRow key={index} name={name} />
        ))}
      </SettingsGroup>
      {note !== '' && (
        <Section title={`Note from ${elfName}`}>
          <Text>{note}</Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
