/** Opens the store's page for a subscription. The app refetches the status when it returns. */

import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

export function useOpenManagePage(): (manageUrl: string) => void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  return (manageUrl) => {
    billing
      .openManagePage(manageUrl)
      .then(() => queryClient.invalidateQueries({ queryKey: queryKeys.subscription }))
      .catch(showErrorToast);
  };
}
