/** Opens a page of the web portal in the in-app browser, in the app's language. */

import { useLanguage } from "@/lib/i18n/useLanguage";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

export function useOpenPortalPage(path: "/portal" | "/portal/privacy"): () => void {
  const { config, links } = useServices();
  const language = useLanguage();
  const showErrorToast = useErrorToast();

  return () => {
    links.openWebPage(`${config.apiUrl}${path}?language=${language}`).catch(showErrorToast);
  };
}
