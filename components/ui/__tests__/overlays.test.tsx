import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

// Imported before the components, because it registers module mocks.
import { renderUi } from './renderUi';

import { Button } from '../Button';
import { DetailScreen } from '../DetailScreen';
import { useSheetStore } from '../overlay/sheetStore';
import { Sheet } from '../Sheet';
import { SheetHost } from '../SheetHost';
import { showToast } from '../showToast';
import { UiProvider } from '../UiProvider';
import { useConfirm } from '../useConfirm';
import { useDiscardGuard } from '../useDiscardGuard';

jest.useFakeTimers();

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('Sheet', () => {
  function CloseButton() {
    return <Button label="Close all" onPress={useSheetStore((state) => state.closeScreenSheets)} />;
  }

  test.each([
    { isGlobal: false, callCount: 1 },
    { isGlobal: true, callCount: 0 },
  ])(
    'closeScreenSheets calls onClose $callCount times if isGlobal is $isGlobal',
    async ({ isGlobal, callCount }) => {
      const onClose = jest.fn();
      renderUi(
        <Sheet isOpen isGlobal={isGlobal} title="Alert" onClose={onClose}>
          <CloseButton />
        </Sheet>,
      );
      await pressButton('Close all');
      expect(onClose).toHaveBeenCalledTimes(callCount);
    },
  );

  test('the dialog is exempt from view flattening, so that it blocks touches', async () => {
    renderUi(<Sheet isOpen title="Alert" onClose={jest.fn()} />);
    expect(await screen.findByLabelText('Alert')).toHaveProp('collapsable', false);
  });

  test('a list takes the place of Cancel while the keyboard is visible', async () => {
    const isVisibleSpy = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    renderUi(<Sheet isOpen isScrollable={false} title="Pick an idea" onClose={jest.fn()} />);
    await screen.findByText('Pick an idea');
    isVisibleSpy.mockRestore();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});

describe('useConfirm', () => {
  function DeleteButton({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
    const confirm = useConfirm();
    const options = { title: 'Delete this photo?', message: 'For good.', confirmLabel: 'Yes' };
    return <Button label="Delete" onPress={() => void confirm(options).then(onAnswer)} />;
  }

  test.each([
    ['Yes', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (buttonName, expected) => {
    const onAnswer = jest.fn();
    renderUi(<DeleteButton onAnswer={onAnswer} />);
    await pressButton('Delete');
    await pressButton(buttonName);
    expect(onAnswer.mock.calls).toEqual([[expected]]);
  });

  test('the screen behind the question is hidden from screen readers', async () => {
    renderUi(<DeleteButton onAnswer={jest.fn()} />);
    await pressButton('Delete');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('replacing the host declines a pending question', async () => {
    const onAnswer = jest.fn();
    const createHost = (key: string) => (
      <SheetHost key={key}>
        <DeleteButton onAnswer={onAnswer} />
      </SheetHost>
    );
    renderUi(createHost('member'));
    await pressButton('Delete');
    await screen.rerenderAsync(
      <UiProvider appearance="dark">{createHost('signedOut')}</UiProvider>,
    );
    expect(onAnswer.mock.calls).toEqual([[false]]);
    expect(screen.queryByText('For good.', { includeHiddenElements: true })).toBeNull();
  });
});

describe('useDiscardGuard', () => {
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();

  function EditedForm() {
    const leaveScreen = useDiscardGuard(true);
    return (
      <DetailScreen title="Editor">
        <Button label="Save" onPress={() => leaveScreen()} />
      </DetailScreen>
    );
  }

  test.each([
    [['Back', 'Keep editing'], 'Editor'],
    [['Back', 'Discard'], 'Home'],
    [['Save'], 'Home'],
  ])('pressing %j in an edited form ends on %s', async (buttonNames, expectedRoute) => {
    const initialState = { routes: [{ name: 'Home' }, { name: 'Editor' }] };
    renderUi(
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor" component={EditedForm} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    for (const name of buttonNames) await pressButton(name);
    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

describe('showToast', () => {
  test('pressing the action runs it and dismisses the toast', async () => {
    const onPress = jest.fn();
    renderUi(null);
    act(() => showToast({ message: 'Days swapped', action: { label: 'Undo', onPress } }));
    await pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Days swapped')).toBeNull();
  });

  test('a repeated message is shown once', async () => {
    renderUi(null);
    act(() => showToast({ message: 'Copied' }));
    act(() => showToast({ message: 'Copied' }));
    expect(await screen.findAllByText('Copied')).toHaveLength(1);
  });

  test('a repeated message offers the latest action', async () => {
    const onPress = jest.fn();
    renderUi(null);
    act(() => showToast({ message: 'Cleared', action: { label: 'Undo', onPress: jest.fn() } }));
    act(() => showToast({ message: 'Cleared', action: { label: 'Undo', onPress } }));
    await pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
