/** Checks an email address against known data breaches, and lists the saved results. */

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CheckForm } from "@/features/breach/CheckForm";
import { CheckResults } from "@/features/breach/CheckResults";
import { SourceAttribution } from "@/features/breach/SourceAttribution";
import type { BreachCheck } from "@/features/breach/useBreachChecks";
import { Screen } from "@/ui";

export function BreachMonitorScreen(): ReactNode {
  const { t } = useTranslation("breach");
  const [newCheck, setNewCheck] = useState<BreachCheck | null>(null);

  return (
    <Screen title={t("title")}>
      <CheckForm onResultChange={setNewCheck} />
      <CheckResults newCheck={newCheck} onNewCheckDeleted={() => setNewCheck(null)} />
      <SourceAttribution />
    </Screen>
  );
}
