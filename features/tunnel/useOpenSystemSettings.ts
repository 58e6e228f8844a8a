/** Opens a page of the system's settings. */

import type { SystemSettingsPage } from "@/modules/vpn-tunnel";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { tunnel } = useServices();
  const showErrorToast = useErrorToast();
  return (page) => {
    tunnel.openSystemSettings(page).catch(showErrorToast);
  };
}
