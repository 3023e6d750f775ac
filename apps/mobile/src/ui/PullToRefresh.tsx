import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "./use-theme";

/** For a list's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.quiet}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
