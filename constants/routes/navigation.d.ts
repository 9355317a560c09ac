import type { RouteParams } from '.';

// Types useNavigation() throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
