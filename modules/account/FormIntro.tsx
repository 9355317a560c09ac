import { MascotRow } from '@/components/MascotRow';
import { Text } from '@/components/ui/Text';
import type { MascotScene } from '@/printables/mascot';

type FormIntroProps = { scene: MascotScene; title: string; message: string };

const MASCOT_SIZE = 84;

/** A row rather than a column, so that the fields below stay above the keyboard. */
export function FormIntro({ scene, title, message }: FormIntroProps) {
  return (
    <MascotRow scene={scene} size={MASCOT_SIZE}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
    </MascotRow>
  );
}
