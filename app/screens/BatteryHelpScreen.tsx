/** Shows whether battery restrictions can stop the VPN, and how to lift them. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StepList } from "@/features/tunnel/StepList";
import { useSystemStatus } from "@/features/tunnel/TunnelProvider";
import { useOpenSystemSettings } from "@/features/tunnel/useOpenSystemSettings";
import { Banner, Button, Card, List, ListItem, Screen, Section } from "@/ui";

const MANUFACTURERS = ["samsung", "xiaomi", "oneplus", "huawei"] as const;

export function BatteryHelpScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const { isBatteryRestricted } = useSystemStatus();
  const openSystemSettings = useOpenSystemSettings();
  const status = isBatteryRestricted ? "restricted" : "unrestricted";

  return (
    <Screen title={t("battery.title")}>
      <Banner
        tone={isBatteryRestricted ? "warning" : "success"}
        title={t(`battery.${status}.title`)}
        message={t(`battery.${status}.message`)}
      />
      <Section title={t("battery.steps")}>
        <Card>
          <StepList steps={[t("battery.step1"), t("battery.step2"), t("battery.step3")]} />
          <Button
            variant={isBatteryRestricted ? "primary" : "secondary"}
            icon="open-in-new"
            label={t("battery.open")}
            onPress={() => openSystemSettings("battery")}
          />
        </Card>
      </Section>
      <Section title={t("battery.manufacturers")} footer={t("battery.manufacturersHint")}>
        <List>
          {MANUFACTURERS.map((name) => (
            <ListItem
              key={name}
              title={t(`battery.${name}.title`)}
              subtitle={t(`battery.${name}.message`)}
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}
