import type { StackRoute } from '../navigation/stackRoute';
import { WelcomeScreen } from './WelcomeScreen';

export const SIGNED_OUT_ROUTES: StackRoute[] = [
  { name: 'Welcome', getComponent: () => WelcomeScreen },
];
