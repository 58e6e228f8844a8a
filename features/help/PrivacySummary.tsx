/** What Stateside never collects, what it keeps, and what stays on the phone. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { List, ListItem, Section } from "@/ui";

const GROUPS = [
  {
    name: "neverCollected",
    tone: "success",
    items: [
      { name: "browsing", icon: "eye-off-outline" },
      { name: "connections", icon: "map-marker-off-outline" },
    ],
  },
  {
    name: "collected",
    tone: "brand",
    items: [
      { name: "account", icon: "account-outline" },
      { name: "subscription", icon: "credit-card-outline" },
      { name: "devices", icon: "cellphone" },
      { name: "breachChecks", icon: "email-search-outline" },
    ],
  },
  {
    name: "onDevice",
    tone: "neutral",
    items: [
      { name: "history", icon: "history" },
      { name: "key", icon: "key-outline" },
    ],
  },
] as const;

export function PrivacySummary(): ReactNode {
  const { t } = useTranslation("help", { keyPrefix: "privacy" });
  return GROUPS.map((group) => (
    <Section key={group.name} title={t(`groups.${group.name}`)}>
      <List>
        {group.items.map(({ name, icon }) => (
          <ListItem
            key={name}
            icon={icon}
            tone={group.tone}
            title={t(`items.${name}.title`)}
            subtitle={t(`items.${name}.message`)}
          />
        ))}
      </List>
    </Section>
  ));
}
