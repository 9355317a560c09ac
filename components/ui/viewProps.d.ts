import 'react-native';

// Hardware keyboard and ARIA props that React Native's type declarations omit.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    'aria-pressed'?: boolean;
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
    onKeyDownCapture?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
