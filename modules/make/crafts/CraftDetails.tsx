import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Deferred } from '@/components/ui/Deferred';
import { Drawing } from '@/components/ui/Drawing';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StepList } from '@/components/ui/StepList';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { findById } from '@/domain/familyData';
import type { Craft } from '@/domain/records';
import { useFamilyData } from '@/hooks/useFamilyData';

import { DIFFICULTY_LABELS } from '../labels';
import { CraftTemplate } from './CraftTemplate';
import { MaterialList } from './MaterialList';

type CraftDetailsProps = {
  /** The SVGs are absent until a saved craft's artwork has loaded. */
  craft: Omit<Craft, 'id' | 'familyId' | 'createdAt'> & {
    templateSvg?: string;
    previewSvg?: string | null;
  };
};

export function CraftDetails({ craft }: CraftDetailsProps) {
  const childName = useFamilyData((data) => findById(data.children, craft.childId)?.name);
  const { title, previewSvg, templateSvg } = craft;

  return (
    <>
      {previewSvg ? (
        <Drawing svg={previewSvg} label="The finished craft" style={styles.picture} />
      ) : null}
      <Text variant="title" headingLevel={2}>
        {title}
      </Text>
      <ChipRow>
        {childName ? <Chip label={`For ${childName}`} icon="smile" tone="cranberry" /> : null}
        <Chip label={`Ages ${craft.ageBand}`} tone="frost" />
        <Chip label={DIFFICULTY_LABELS[craft.difficulty]} tone="pine" />
        <Chip label={`${craft.minutes} min`} icon="clock" tone="gold" />
      </ChipRow>
      <Deferred>
        <Card>
          <SectionHeading title="Materials" />
          <MaterialList materials={craft.materials} />
        </Card>
        <Card>
          <SectionHeading title="Steps" />
          <StepList steps={craft.steps} />
        </Card>
        {templateSvg ? <CraftTemplate title={title} templateSvg={templateSvg} /> : null}
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: RADII.card } });
