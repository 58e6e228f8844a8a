/** The steps that fit the types of data that a set of breaches exposed. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "@/theme";
import { Icon, type IconName, Section, Text } from "@/ui";

import { type Advice, selectAdvice } from "./dataClasses";
import type { BreachCheck } from "./useBreachChecks";

const ADVICE_ICONS: Record<Advice, IconName> = {
  password: "key-outline",
  payment: "credit-card-outline",
  identity: "card-account-details-outline",
  securityQuestions: "comment-question-outline",
  phone: "cellphone-lock",
  personal: "home-outline",
  phishing: "email-alert-outline",
};

export function AdviceList({ breaches }: Pick<BreachCheck, "breaches">): ReactNode {
  const { t } = useTranslation("breach");
  const { tones } = useTheme();

  return (
    <Section title={t("whatToDo")}>
      {selectAdvice(breaches.flatMap((breach) => breach.data_classes)).map((advice) => (
        <View key={advice} accessible style={styles.row}>
          <Icon name={ADVICE_ICONS[advice]} color={tones.brand.accent} />
          <View style={styles.texts}>
            <Text variant="label">{t(`advice.${advice}.title`)}</Text>
            <Text variant="caption" color="secondary">
              {t(`advice.${advice}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
