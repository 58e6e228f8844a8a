/** The web portal's link, and the export of everything that the server holds about the user. */

import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpenPortalPage } from "@/features/help/useOpenPortalPage";
import { unwrapResponse } from "@/services/api/errors";
import { useServices } from "@/services/ServicesContext";
import { List, ListItem, Section, useErrorToast } from "@/ui";

const EXPORT_FILE_NAME = "stateside-account.json";

export function DataSection(): ReactNode {
  const { t } = useTranslation("account");
  const { api, sharing } = useServices();
  const openPortal = useOpenPortalPage("/portal");
  const showErrorToast = useErrorToast();

  const { mutate: exportAccount, isPending: isExporting } = useMutation({
    mutationFn: async () => {
      const data = await unwrapResponse(api.GET("/account/export"));
      await sharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
    },
    onError: showErrorToast,
  });

  return (
    <Section title={t("sections.data")}>
      <List>
        <ListItem
          external
          icon="web"
          title={t("portal.title")}
          subtitle={t("portal.subtitle")}
          onPress={openPortal}
        />
        <ListItem
          icon="tray-arrow-down"
          title={t("export.title")}
          subtitle={t("export.subtitle")}
          disabled={isExporting}
          onPress={() => exportAccount()}
        />
      </List>
    </Section>
  );
}
