/** Edits the split mode and its apps. The system would read an empty allow list as "all apps". */

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUpdateSettings } from "@/features/settings/SettingsProvider";
import type { InstalledApp } from "@/modules/vpn-tunnel";
import type { SplitMode } from "@/modules/vpn-tunnel/types";
import { useToast } from "@/ui";

interface SplitSelection {
  /** The mode on screen. "Only selected" is not stored until it has an installed app. */
  mode: SplitMode;
  isMissingApps: boolean;
  /** Keeps uninstalled packages, whose rule applies again after a reinstall. */
  selectedPackages: Set<string>;
  selectedInstalledCount: number;
  setMode: (mode: SplitMode) => void;
  setAppSelected: (packageName: string, isSelected: boolean) => void;
}

export function useSplitSelection(installedApps: InstalledApp[]): SplitSelection {
  const { t } = useTranslation("splitTunneling");
  const { splitMode, splitApps } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const [mode, setDisplayedMode] = useState(splitMode);

  function countInstalled(packageNames: string[]): number {
    const packages = new Set(packageNames);
    return installedApps.filter(({ packageName }) => packages.has(packageName)).length;
  }

  function isAllowed(newMode: SplitMode, packageNames: string[]): boolean {
    return newMode !== "only_selected" || countInstalled(packageNames) > 0;
  }

  function setMode(newMode: SplitMode): void {
    setDisplayedMode(newMode);
    if (isAllowed(newMode, splitApps)) updateSettings({ splitMode: newMode });
  }

  function setAppSelected(packageName: string, isSelected: boolean): void {
    const otherPackages = splitApps.filter((name) => name !== packageName);
    const packageNames = isSelected ? [...otherPackages, packageName] : otherPackages;
    if (isAllowed(mode, packageNames)) updateSettings({ splitMode: mode, splitApps: packageNames });
    else showToast(t("lastApp"), "warning");
  }

  return {
    mode,
    isMissingApps: !isAllowed(mode, splitApps),
    selectedPackages: new Set(splitApps),
    selectedInstalledCount: countInstalled(splitApps),
    setMode,
    setAppSelected,
  };
}
