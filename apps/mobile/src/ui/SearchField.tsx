import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

interface SearchFieldProps extends InputProps {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...rest }: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      leading={<Icon icon={Search} size={18} tone="quiet" />}
      trailing={
        rest.value !== "" && (
          <IconButton
            icon={X}
            label="Clear"
            size={18}
            tone="quiet"
            onPress={() => rest.onChangeText("")}
          />
        )
      }
      {...rest}
    />
  );
}
