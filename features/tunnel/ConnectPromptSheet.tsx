/** Explains why a Connect stopped, and offers the next step. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ConsentResult } from "@/modules/vpn-tunnel";
import { BottomSheet, Button, List, ListItem, Text } from "@/ui";

import { useCapabilities } from "./TunnelProvider";
import { useOpenSystemSettings } from "./useOpenSystemSettings";

export type ConnectPrompt =
  "subscription_required" | "no_apps_selected" | "consent" | Exclude<ConsentResult, "granted">;

const CONSENT_FACTS = [
  { name: "encryption", icon: "lock-outline" },
  { name: "privacy", icon: "eye-off-outline" },
  { name: "control", icon: "power" },
] as const;

interface ConnectPromptSheetProps {
  prompt: ConnectPrompt;
  /** Asks the system for consent, then connects. */
  onContinue: () => void;
  onClose: () => void;
}

export function ConnectPromptSheet({
  prompt,
  onContinue,
  onClose,
}: ConnectPromptSheetProps): ReactNode {
  const { t } = useTranslation("tunnel");
  const navigation = useNavigation();
  const { hasSystemLockdown, hasSystemSettingsLinks } = useCapabilities();
  const openSystemSettings = useOpenSystemSettings();
  const isConsentRefused = prompt === "denied" || prompt === "other_vpn_active";

  function openScreen(route: "SubscriptionGate" | "SplitTunneling"): void {
    onClose();
    navigation.navigate(route);
  }

  function handleAction(): void {
    if (prompt === "subscription_required") openScreen("SubscriptionGate");
    else if (prompt === "no_apps_selected") openScreen("SplitTunneling");
    else onContinue();
  }

  return (
    <BottomSheet
      visible
      title={t(`prompt.${prompt}.title`)}
      onClose={onClose}
      footer={<Button label={t(`prompt.${prompt}.action`)} onPress={handleAction} />}
    >
      <Text color="secondary">{t(`prompt.${prompt}.message`)}</Text>
      {prompt === "consent" && (
        <List>
          {CONSENT_FACTS.map(({ name, icon }) => (
            <ListItem
              key={name}
              icon={icon}
              title={t(`consentFact.${name}.title`)}
              subtitle={t(`consentFact.${name}.message`)}
            />
          ))}
        </List>
      )}
      {/* Another app's always-on VPN can also refuse the consent, without showing a dialog. */}
      {prompt === "denied" && hasSystemLockdown && (
        <Text color="secondary">{t("prompt.denied.noDialogHint")}</Text>
      )}
      {isConsentRefused && hasSystemSettingsLinks && (
        <Button
          variant="secondary"
          label={t("action.openVpnSettings")}
          onPress={() => openSystemSettings("vpn")}
        />
      )}
    </BottomSheet>
  );
}
