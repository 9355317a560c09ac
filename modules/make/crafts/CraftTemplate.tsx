import { useDocumentExport } from '@/components/documents';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { buildCraftTemplateDocument } from '@/printables/documents';

import { PaperSheet } from '../PaperSheet';

type CraftTemplateProps = { title: string; templateSvg: string };

export function CraftTemplate({ title, templateSvg }: CraftTemplateProps) {
  const { pendingAction, printDocument } = useDocumentExport();

  return (
    <Card>
      <SectionHeading title="Template" />
      <PaperSheet svg={templateSvg} label="The printable template" />
      <Text variant="small" tone="muted">
        Need a spare, or does your printer use both sides of the paper?
      </Text>
      <Button
        label="Print template only"
        icon="printer"
        variant="secondary"
        isLoading={pendingAction !== null}
        onPress={() =>
          printDocument((setup) => buildCraftTemplateDocument({ title, templateSvg }, setup))
        }
      />
    </Card>
  );
}
