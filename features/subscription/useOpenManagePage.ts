/** Opens the store's page for a subscription. The app refetches the status when it returns. */

import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

export function useOpenManagePage(): (manageUrl: string) => void {
  const { billing } = useServices();
  const showErrorToast = useErrorToast();
  return (manageUrl) => {
    billing.openManagePage(manageUrl).catch(showErrorToast);
  };
}
