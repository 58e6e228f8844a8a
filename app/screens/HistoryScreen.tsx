/** The past VPN sessions. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ClearHistoryButton } from "@/features/history/ClearHistoryButton";
import { SessionList } from "@/features/history/SessionList";
import { Screen } from "@/ui";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation("history");
  return (
    <Screen title={t("title")} headerAction={<ClearHistoryButton />} scroll={false}>
      <SessionList />
    </Screen>
  );
}
