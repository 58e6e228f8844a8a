/** The three split modes, and the warning that lockdown cuts bypassing apps off. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSystemStatus } from "@/features/tunnel/TunnelProvider";
import { useOpenSystemSettings } from "@/features/tunnel/useOpenSystemSettings";
import type { SplitMode } from "@/modules/vpn-tunnel/types";
import { Banner, List, RadioItem } from "@/ui";

const SPLIT_MODES: SplitMode[] = ["all", "exclude_selected", "only_selected"];

interface SplitModePickerProps {
  mode: SplitMode;
  /** "Only selected" can be checked only against the installed apps. */
  areAppsLoaded: boolean;
  onChange: (mode: SplitMode) => void;
}

export function SplitModePicker({
  mode,
  areAppsLoaded,
  onChange,
}: SplitModePickerProps): ReactNode {
  const { t } = useTranslation(["splitTunneling", "tunnel"]);
  const { isLockdownEnabled } = useSystemStatus();
  const openSystemSettings = useOpenSystemSettings();

  return (
    <>
      <List role="radiogroup" aria-label={t("title")}>
        {SPLIT_MODES.map((option) => (
          <RadioItem
            key={option}
            title={t(`mode.${option}.title`)}
            subtitle={t(`mode.${option}.message`)}
            selected={option === mode}
            disabled={option === "only_selected" && !areAppsLoaded}
            onPress={() => onChange(option)}
          />
        ))}
      </List>
      {isLockdownEnabled && (
        <Banner
          tone={mode === "all" ? "neutral" : "warning"}
          message={t("lockdownWarning")}
          action={{
            label: t("tunnel:action.openVpnSettings"),
            onPress: () => openSystemSettings("vpn"),
          }}
        />
      )}
    </>
  );
}
