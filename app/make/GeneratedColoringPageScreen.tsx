import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import {
  ColoringPageView,
  formatColoringTitle,
  GeneratedItemActions,
  useGeneratedColoringPage,
} from '@/modules/make';

export function GeneratedColoringPageScreen({ route }: ScreenProps<'GeneratedColoringPage'>) {
  const { page, actions } = useGeneratedColoringPage(route.params);

  return (
    <DetailScreen
      title={formatColoringTitle(page)}
      isScrollable={false}
      footer={<GeneratedItemActions {...actions} />}
    >
      <ColoringPageView page={page} />
    </DetailScreen>
  );
}
