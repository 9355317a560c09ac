import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { hasContents, KeepsakeBody, KeepsakeFooter, useKeepsake } from '@/modules/season';

export function KeepsakeScreen({ route }: ScreenProps<'Keepsake'>) {
  const keepsake = useKeepsake(route.params?.season);
  return (
    <DetailScreen
      title="Keepsake book"
      isScrollable={false}
      footer={hasContents(keepsake.contents) && <KeepsakeFooter keepsake={keepsake} />}
    >
      <KeepsakeBody keepsake={keepsake} />
    </DetailScreen>
  );
}
