import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
