import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type SearchBarProps = {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchBar({ label, placeholder, value, onChangeText }: SearchBarProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      icon="search"
      placeholder={placeholder ?? label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label="Clear search"
            variant="plain"
            tone="neutral"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
