/** Each breach with its date and the types of data that it exposed. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "@/lib/format";
import { radius, spacing, useTheme } from "@/theme";
import { Badge, Inline, Text } from "@/ui";

import { isTranslatedDataClass } from "./dataClasses";
import type { BreachCheck } from "./useBreachChecks";

export function BreachList({ breaches }: Pick<BreachCheck, "breaches">): ReactNode {
  const { t } = useTranslation("breach");
  const { formatDate } = useFormatter();
  const { colors } = useTheme();

  return breaches.map(({ name, breach_date, data_classes }) => (
    <View
      key={`${name} ${breach_date}`}
      accessible
      style={[styles.breach, { backgroundColor: colors.page }]}
    >
      <View>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="secondary">
          {formatDate(breach_date)}
        </Text>
      </View>
      <Inline>
        {data_classes.map((dataClass) => (
          <Badge
            key={dataClass}
            label={isTranslatedDataClass(dataClass) ? t(`dataClasses.${dataClass}`) : dataClass}
          />
        ))}
      </Inline>
    </View>
  ));
}

const styles = StyleSheet.create({
  breach: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
});
