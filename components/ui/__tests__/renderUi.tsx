import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { UiProvider } from '../UiProvider';

// BottomSheetScrollView needs a native node handle, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));

export function renderUi(children: ReactNode) {
  return render(<UiProvider appearance="dark">{children}</UiProvider>);
}
