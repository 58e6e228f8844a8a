/** Today's blocked count in each category. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import { FigureTile, Grid, Section } from "@/ui";

import { useTodayCounts } from "./CountsProvider";

const CATEGORIES = [
  { category: "ads", icon: "bullhorn-outline", tone: "brand" },
  { category: "trackers", icon: "radar", tone: "success" },
  { category: "phishing", icon: "hook", tone: "danger" },
  { category: "adult", icon: "eye-off-outline", tone: "warning" },
] as const;

export function TodayCounts(): ReactNode {
  const { t } = useTranslation("shield");
  const { formatNumber } = useFormatter();
  const counts = useTodayCounts();

  return (
    <Section title={t("today")}>
      <Grid>
        {CATEGORIES.map(({ category, icon, tone }) => (
          <FigureTile
            key={category}
            icon={icon}
            tone={tone}
            label={t(`category.${category}`)}
            value={formatNumber(counts[category])}
          />
        ))}
      </Grid>
    </Section>
  );
}
