/** Rows in a card with dividers between them. */

import { Children, type ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import { radius, sizes, spacing, useTheme } from "@/theme";

import { Card } from "./Card";

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

function RowDivider(): ReactNode {
  return (
    <View style={styles.inset}>
      <Divider />
    </View>
  );
}

export function List({
  children,
  ...accessibilityProps
}: AccessibilityProps & { children: ReactNode }): ReactNode {
  return (
    <Card padded={false} {...accessibilityProps}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <RowDivider />}
          {row}
        </>
      ))}
    </Card>
  );
}

interface ListCellProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** Draws one row's part of the card, so that a virtualized list looks like a List. */
export function ListCell({ first, last, children }: ListCellProps): ReactNode {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.cell, fill, first && styles.firstCell, last && styles.lastCell]}>
      {!first && <RowDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, alignSelf: "stretch" },
  inset: { paddingStart: spacing.lg },
  cell: { borderStartWidth: sizes.border, borderEndWidth: sizes.border, overflow: "hidden" },
  firstCell: {
    borderTopWidth: sizes.border,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  lastCell: {
    borderBottomWidth: sizes.border,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
});
