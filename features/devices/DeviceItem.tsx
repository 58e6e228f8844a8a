/** One device in a list: its name, platform and last seen date, or a mark for this phone. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/lib/format";
import { type IconName, ListItem, RadioItem } from "@/ui";

import type { Device } from "./useDevices";

const PLATFORMS: Record<Device["platform"], { name: string; icon: IconName }> = {
  android: { name: "Android", icon: "android" },
  ios: { name: "iOS", icon: "apple" },
};

interface DeviceItemProps {
  device: Device;
  /** Makes the row a radio button. */
  selected?: boolean;
  onPress: () => void;
}

export function DeviceItem({ device, selected, onPress }: DeviceItemProps): ReactNode {
  const { t } = useTranslation("devices");
  const { formatDate } = useFormatter();
  const { name: platform, icon } = PLATFORMS[device.platform];
  const subtitle = device.is_current
    ? t("thisPhone", { platform })
    : t("lastSeen", { platform, date: formatDate(device.last_seen_date) });
  const rowProps = { icon, title: device.name, subtitle, onPress };

  return selected === undefined ? (
    <ListItem {...rowProps} tone={device.is_current ? "success" : "neutral"} />
  ) : (
    <RadioItem {...rowProps} tone="neutral" selected={selected} />
  );
}
