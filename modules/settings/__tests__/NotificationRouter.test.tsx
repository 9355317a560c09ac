import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { SheetHost } from '@/components/ui/SheetHost';
import type { RouteParams } from '@/constants/routes';
import { buildFamilyData } from '@/test/support/records';

import { NotificationRouter } from '../notifications/NotificationRouter';

type TapListener = (date: string | null) => void;

const mockServices = {
  session: { store: { getState: () => ({ data: buildFamilyData() }) } },
  platform: { notifications: { addTapListener: jest.fn<void, [TapListener]>() } },
};
jest.mock('@/hooks/useServices', () => ({ useServices: () => mockServices }));

const Stack = createNativeStackNavigator<RouteParams>();
const EmptyScreen = () => null;

/** Mounts the router as a launch by a tap on the notification for `launchDate` does. */
async function launchFromNotification(launchDate: string) {
  const { addTapListener } = mockServices.platform.notifications;
  addTapListener.mockImplementation((listener) => listener(launchDate));
  const container = createNavigationContainerRef<RouteParams>();
  render(
    <NavigationContainer ref={container}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="DayEditor" component={EmptyScreen} />
      </Stack.Navigator>
      <SheetHost>
        <NotificationRouter />
      </SheetHost>
    </NavigationContainer>,
  );
  await act(async () => {});

  return {
    listRoutes: () => container.getRootState()?.routes,
    tapNotification: (date: string | null) =>
      act(async () => addTapListener.mock.lastCall?.[0](date)),
  };
}

describe('a tapped notification', () => {
  it('opens its day above the tabs on a cold start', async () => {
    const { listRoutes } = await launchFromNotification('2027-12-05');
    expect(listRoutes()).toMatchObject([
      { name: 'Tabs' },
      { name: 'DayEditor', params: { date: '2027-12-05' } },
    ]);
  });

  it('keeps another day’s open editor below its own', async () => {
    const { listRoutes, tapNotification } = await launchFromNotification('2027-12-05');
    await tapNotification('2027-12-06');
    expect(listRoutes()?.slice(1)).toMatchObject([
      { params: { date: '2027-12-05' } },
      { params: { date: '2027-12-06' } },
    ]);
  });

  it('does not open the same day twice', async () => {
    const { listRoutes, tapNotification } = await launchFromNotification('2027-12-05');
    await tapNotification('2027-12-05');
    expect(listRoutes()).toHaveLength(2);
  });

  it.each([null, '2027-12-31'])(
    'opens the Planner when its date, %s, is not in the season',
    async (date) => {
      const { listRoutes, tapNotification } = await launchFromNotification('2027-12-05');
      await tapNotification(date);
      expect(listRoutes()).toMatchObject([{ name: 'Tabs', params: { screen: 'Planner' } }]);
    },
  );
});
