/** Answers to common questions. They ship with the app, so they are readable while it is blocked. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";
import { ExpandableItem, List, Text } from "@/ui";

const TOPICS = ["noInternet", "cannotConnect", "siteBlocked", "deviceLimit", "cancel"] as const;

export function QuestionList(): ReactNode {
  const { t } = useTranslation("help");
  return (
    <List>
      {TOPICS.map((topic) => (
        <ExpandableItem key={topic} title={t(`questions.${topic}.question`)}>
          <Text color="secondary" style={styles.answer}>
            {t(`questions.${topic}.answer`)}
          </Text>
        </ExpandableItem>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
