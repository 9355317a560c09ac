import 'react-native';

// Standard keyboard, ARIA and sizing properties that React Native's type declarations omit.
declare module 'react-native' {
  interface TextStyle {
    fieldSizing?: 'content';
  }

  interface ViewProps {
    inert?: boolean;
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    'aria-pressed'?: boolean;
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
    onKeyDownCapture?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
