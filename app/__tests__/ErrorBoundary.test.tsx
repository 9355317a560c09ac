import { fireEvent, screen } from '@testing-library/react-native';

// Imported before the components, because it registers module mocks.
import { renderUi } from '@/components/ui/__tests__/renderUi';
import { Text } from '@/components/ui/Text';

import { ErrorBoundary } from '../startup/ErrorBoundary';

const renderError = new Error('Render failed');
const reportError = jest.fn();
let shouldThrow: boolean;

function UnreliableScreen() {
  if (shouldThrow) throw renderError;
  return <Text>Planner</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  shouldThrow = true;
  renderUi(
    <ErrorBoundary crashReporter={{ reportError }}>
      <UnreliableScreen />
    </ErrorBoundary>,
  );
});

it('reports a render error', () => {
  expect(reportError).toHaveBeenCalledWith('render-error', renderError);
});

it('offers a way back into the app', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  expect(screen.getByText('Planner')).toBeOnTheScreen();
});
