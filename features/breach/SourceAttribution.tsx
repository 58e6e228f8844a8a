/** Names and links the breach source, as its CC BY 4.0 license requires wherever results appear. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";
import { List, ListItem, useErrorToast } from "@/ui";

const SOURCE_URL = "https://haveibeenpwned.com";

export function SourceAttribution(): ReactNode {
  const { t } = useTranslation("breach");
  const { links } = useServices();
  const showErrorToast = useErrorToast();

  return (
    <List>
      <ListItem
        external
        title={t("source.title")}
        subtitle={t("source.message")}
        onPress={() => links.openWebPage(SOURCE_URL).catch(showErrorToast)}
      />
    </List>
  );
}
