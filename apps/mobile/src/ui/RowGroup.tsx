import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { useTheme } from "./use-theme";

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (row, position) => (
        <View style={position > 0 && [styles.divided, { borderColor: colors.border }]}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ divided: { borderTopWidth: 1 } });
