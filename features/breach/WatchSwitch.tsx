/** Turns re-check alerts on for a saved check, and says so when an alert could not arrive. */

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRegistration } from "@/features/devices/RegistrationProvider";
import { useDevices } from "@/features/devices/useDevices";
import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useSettings } from "@/features/settings/SettingsProvider";
import { ListItem, SwitchItem } from "@/ui";

import { type BreachCheck, useCheckedEmail, useSetWatch } from "./useBreachChecks";

function WatchWarning({ check }: { check: BreachCheck }): ReactNode {
  const { t } = useTranslation("breach", { keyPrefix: "watch.paused" });
  const navigation = useNavigation();
  const hasAddress = useCheckedEmail(check) !== undefined;
  const isRegistered = useRegistration() !== null;
  const deviceCount = useDevices().data?.devices.length ?? 0;
  const notifySecurity = useSettings((settings) => settings.notifySecurity);
  const permission = useNotificationPermission();
  const rowProps = { icon: "bell-off-outline", tone: "warning", title: t("title") } as const;

  if (!hasAddress) return <ListItem {...rowProps} subtitle={t("noAddress")} />;
  // The server addresses alerts to the registered devices, or to the account if it has none.
  if (!isRegistered && deviceCount > 0) {
    return (
      <ListItem
        {...rowProps}
        subtitle={t("notRegistered")}
        onPress={() => navigation.navigate("Devices")}
      />
    );
  }
  if (!notifySecurity || permission.status === "denied") {
    return (
      <ListItem
        {...rowProps}
        subtitle={t("notificationsOff")}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
    );
  }
  return null;
}

export function WatchSwitch({ check }: { check: BreachCheck }): ReactNode {
  const { t } = useTranslation("breach");
  const { requestPermissionOnce } = useNotificationPermission();
  const { mutate: setWatch, isPending, variables: pendingWatch } = useSetWatch(check.id);

  function handleValueChange(watch: boolean): void {
    setWatch(watch);
    if (watch) void requestPermissionOnce();
  }

  return (
    <>
      <SwitchItem
        icon="bell-outline"
        title={t("watch.title")}
        subtitle={t("watch.message")}
        value={isPending ? pendingWatch : check.watch}
        disabled={isPending}
        onValueChange={handleValueChange}
      />
      {check.watch && <WatchWarning check={check} />}
    </>
  );
}
