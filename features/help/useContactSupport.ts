/** Starts an email to support. */

import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";
import { isolateLeftToRight, useToast } from "@/ui";

/** Returns a function that opens the mail app, or shows the address if the phone has none. */
export function useContactSupport(): () => void {
  const { t } = useTranslation("help");
  const { config, links } = useServices();
  const showToast = useToast();

  return () => {
    links.openExternalUrl(`mailto:${config.supportEmail}`).catch(() => {
      showToast(t("noMailApp", { email: isolateLeftToRight(config.supportEmail) }), "warning");
    });
  };
}
