/** Guides the user to the system's own VPN switches, which no app can set, and shows their state. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Button, Card, List, ListItem, Section, Text } from "@/ui";

import { StepList } from "./StepList";
import { useSystemStatus } from "./TunnelProvider";
import { useOpenSystemSettings } from "./useOpenSystemSettings";

const BADGES = {
  set: { tone: "success", icon: "check" },
  notSet: { tone: "warning", icon: "alert-outline" },
  unknown: { tone: "neutral", icon: "help" },
} as const;

function getSwitchState(value: boolean | null): keyof typeof BADGES {
  if (value === null) return "unknown";
  return value ? "set" : "notSet";
}

function SystemSwitchRow({ title, value }: { title: string; value: boolean | null }): ReactNode {
  const { t } = useTranslation("settings");
  const state = getSwitchState(value);
  const label = t(`lockdown.state.${state}`);
  return (
    <ListItem
      title={title}
      aria-label={`${title}: ${label}`}
      trailing={<Badge label={label} {...BADGES[state]} />}
    />
  );
}

export function SystemLockdownGuide(): ReactNode {
  const { t } = useTranslation(["settings", "tunnel"]);
  const { isAlwaysOn, isLockdownEnabled } = useSystemStatus();
  const openSystemSettings = useOpenSystemSettings();

  return (
    <>
      <Section
        title={t("lockdown.title")}
        footer={isLockdownEnabled === null ? t("lockdown.unknownHint") : undefined}
      >
        <List>
          <SystemSwitchRow title={t("lockdown.alwaysOn")} value={isAlwaysOn} />
          <SystemSwitchRow title={t("lockdown.blockConnections")} value={isLockdownEnabled} />
        </List>
      </Section>
      <Card>
        <Text color="secondary">
          {t(isLockdownEnabled ? "lockdown.enabled" : "lockdown.reason")}
        </Text>
        {!isLockdownEnabled && (
          <StepList steps={[t("lockdown.step1"), t("lockdown.step2"), t("lockdown.step3")]} />
        )}
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t("tunnel:action.openVpnSettings")}
          onPress={() => openSystemSettings("vpn")}
        />
      </Card>
    </>
  );
}
