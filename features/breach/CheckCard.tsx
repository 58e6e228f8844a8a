/** One check: its verdict and, when expanded, its breaches, advice and controls. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "@/lib/format";
import { spacing } from "@/theme";
import { Card, Divider, ExpandableItem, Text, useAnnouncement } from "@/ui";

import { AdviceList } from "./AdviceList";
import { BreachList } from "./BreachList";
import { DeleteCheckButton } from "./DeleteCheckButton";
import { type BreachCheck, useCheckedEmail } from "./useBreachChecks";
import { WatchSwitch } from "./WatchSwitch";

interface CheckCardProps {
  check: BreachCheck;
  /** Marks the result of the check that was just made, which opens expanded and is announced. */
  isNew?: boolean;
  onDeleted?: () => void;
}

export function CheckCard({ check, isNew = false, onDeleted }: CheckCardProps): ReactNode {
  const { t } = useTranslation("breach");
  const { formatDate } = useFormatter();
  const email = useCheckedEmail(check);
  const count = check.breaches.length;
  const hasBreaches = count > 0;
  const date = formatDate(check.checked_at);
  const verdict = hasBreaches ? t("verdict.found", { count }) : t("verdict.none");
  // A saved verdict carries its date, so that it cannot be read as the answer to a failed check.
  const datedVerdict = hasBreaches
    ? t("verdict.foundOn", { count, date })
    : t("verdict.noneOn", { date });
  useAnnouncement(isNew ? verdict : undefined);

  const header = isNew
    ? ({ title: verdict, subtitle: email, ltr: "subtitle" } as const)
    : ({
        title: email ?? t("unknownAddress"),
        subtitle: datedVerdict,
        ltr: email === undefined ? undefined : "title",
      } as const);

  return (
    <Card padded={false}>
      <ExpandableItem
        {...header}
        initiallyExpanded={isNew}
        icon={hasBreaches ? "alert-outline" : "check-circle-outline"}
        tone={hasBreaches ? "danger" : "success"}
      >
        <View style={styles.details}>
          <BreachList breaches={check.breaches} />
          {hasBreaches ? (
            <AdviceList breaches={check.breaches} />
          ) : (
            <Text variant="caption" color="secondary">
              {t("noBreachNote")}
            </Text>
          )}
        </View>
        <Divider />
        <WatchSwitch check={check} />
        <Divider />
        <DeleteCheckButton checkId={check.id} onDeleted={onDeleted} />
      </ExpandableItem>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
