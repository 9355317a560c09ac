import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LargeTextProvider } from './LargeTextProvider';
import { ToastHost } from './overlay/ToastHost';
import { SheetHost } from './SheetHost';
import { ThemeProvider, type ThemeProviderProps } from './ThemeProvider';

/**
 * Sheet content sees the contexts above its nearest SheetHost. The host here serves screens
 * outside navigation, and each NavigationContainer mounts its own:
 *
 *     app providers > UiProvider > NavigationContainer > SheetHost > navigators
 */
export function UiProvider({ appearance, children }: ThemeProviderProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <LargeTextProvider>
            <SheetHost>{children}</SheetHost>
            <ToastHost />
          </LargeTextProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
