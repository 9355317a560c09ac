import { MascotRow } from '@/components/MascotRow';
import { Text } from '@/components/ui/Text';
import type { MascotScene } from '@/printables/mascot';

type MascotHeadingProps = { scene: MascotScene; eyebrow?: string; title: string; message: string };

const MASCOT_SIZE = 92;

export function MascotHeading({ scene, eyebrow, title, message }: MascotHeadingProps) {
  return (
    <MascotRow scene={scene} size={MASCOT_SIZE} side="right">
      {eyebrow ? (
        <Text variant="eyebrow" tone="pine">
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="title" headingLevel={2}>
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
    </MascotRow>
  );
}
