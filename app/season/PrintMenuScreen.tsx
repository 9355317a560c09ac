import { DetailScreen } from '@/components/ui/DetailScreen';
import { PrintMenu } from '@/modules/season';

export function PrintMenuScreen() {
  return (
    <DetailScreen title="Print and share">
      <PrintMenu />
    </DetailScreen>
  );
}
