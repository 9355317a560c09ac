import { useNavigation } from '@react-navigation/native';

import { EmptyPanel } from '@/components/ui/EmptyPanel';

export function OutOfSeasonPanel() {
  const navigation = useNavigation();

  return (
    <EmptyPanel
      scene="puzzled"
      title="This day isn’t in your season"
      message="The season’s dates have changed. You can change them again in Settings."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
