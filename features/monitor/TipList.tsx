/** One to three security tips. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type IconName, List, ListItem, Section } from "@/ui";

import { selectTips, type Tip } from "./tips";
import { useHealth } from "./useHealth";

const TIP_ICONS: Record<Tip, IconName> = {
  vpn_off: "eye-outline",
  open_wifi: "wifi-alert",
  kill_switch_off: "shield-lock-outline",
  shield_off: "hook",
  private_dns: "dns-outline",
  lockdown_off: "cellphone-lock",
  links: "link-variant",
  passwords: "key-outline",
};

export function TipList(): ReactNode {
  const { t } = useTranslation("monitor");
  const tips = selectTips(useHealth().risks);
  return (
    <Section title={t("tips")}>
      <List>
        {tips.map((tip) => (
          <ListItem
            key={tip}
            icon={TIP_ICONS[tip]}
            title={t(`tip.${tip}.title`)}
            subtitle={t(`tip.${tip}.message`)}
          />
        ))}
      </List>
    </Section>
  );
}
