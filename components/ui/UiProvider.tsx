import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './overlay/ConfirmProvider';
import { SheetStoreProvider } from './overlay/SheetStoreProvider';
import { ToastHost } from './overlay/ToastHost';
import { ThemeProvider, type ThemeProviderProps } from './ThemeProvider';

/**
 * Mount it above the NavigationContainer, and SheetHost below, so that sheet content sees both
 * the app's and the navigation contexts:
 *
 *     app providers > UiProvider > NavigationContainer > SheetHost > navigators
 */
export function UiProvider({ appearance, children }: ThemeProviderProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <SheetStoreProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
            <ToastHost />
          </SheetStoreProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
