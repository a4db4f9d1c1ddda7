import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { InputButton } from './InputButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  query: string;
  onQueryChange(query: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onQueryChange,
}: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      icon={Search}
      value={query}
      onChangeText={onQueryChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <InputButton icon={X} label="Clear search" onPress={() => onQueryChange('')} />
        )
      }
    />
  );
}
