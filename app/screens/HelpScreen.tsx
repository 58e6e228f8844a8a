/** Common questions, the support contact and the version. It needs no network or sign-in. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QuestionList } from "@/features/help/QuestionList";
import { SupportList } from "@/features/help/SupportList";
import { Screen, Section } from "@/ui";

export function HelpScreen(): ReactNode {
  const { t } = useTranslation("help");
  return (
    <Screen title={t("title")}>
      <Section title={t("commonQuestions")}>
        <QuestionList />
      </Section>
      <Section title={t("support")} footer={t("supportNote")}>
        <SupportList />
      </Section>
    </Screen>
  );
}
