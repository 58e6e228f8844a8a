/** The support contact and the app's version. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";
import { List, ListItem } from "@/ui";

import { useContactSupport } from "./useContactSupport";

export function SupportList(): ReactNode {
  const { t } = useTranslation("help");
  const { config } = useServices();
  const contactSupport = useContactSupport();

  return (
    <List>
      <ListItem
        external
        icon="email-outline"
        title={t("contactSupport")}
        subtitle={config.supportEmail}
        ltr="subtitle"
        onPress={contactSupport}
      />
      <ListItem
        icon="information-outline"
        tone="neutral"
        title={t("version")}
        value={config.appVersion}
        ltr="value"
      />
    </List>
  );
}
