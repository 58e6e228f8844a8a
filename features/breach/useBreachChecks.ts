/** The account's saved breach checks, and the requests that change them. */

import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";

import { useProfile } from "@/features/auth/AuthProvider";
import { hasErrorCode } from "@/lib/errors";
import type { ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";
import { useErrorToast } from "@/ui";

import { removeAddresses, saveAddress } from "./addressStore";
import { useAddressStore } from "./BreachProvider";

export type BreachCheck = ApiSchemas["BreachCheckResponse"];
type BreachCheckList = ApiSchemas["BreachCheckListResponse"];

/** Applies a confirmed change at once, so that a failed refetch cannot show an outdated result. */
function updateCachedChecks(
  queryClient: QueryClient,
  update: (checks: BreachCheck[]) => BreachCheck[],
): void {
  queryClient.setQueryData<BreachCheckList>(
    queryKeys.breachChecks,
    (list) => list && { ...list, checks: update(list.checks) },
  );
}

/** Also follows a failure: the response may have been lost, or another phone may have been first. */
function refreshChecks(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.breachChecks });
}

/** Undefined if another phone checked the address, or this one did before the last sign-out. */
export function useCheckedEmail(check: BreachCheck): string | undefined {
  const profile = useProfile();
  const storedEmail = useStore(useAddressStore(), (state) => state.emailByCheckId[check.id]);
  return storedEmail ?? (check.is_account_email ? profile?.email : undefined);
}

export function useBreachChecks(): UseQueryResult<BreachCheckList> {
  const { api } = useServices();
  const addressStore = useAddressStore();

  return useQuery({
    queryKey: queryKeys.breachChecks,
    queryFn: async () => {
      // Read before the request, so that the address of a check made meanwhile is not removed.
      const storedIds = Object.keys(addressStore.getState().emailByCheckId);
      const list = await unwrapResponse(api.GET("/breach/checks"));
      const deletedIds = storedIds.filter((id) => !list.checks.some((check) => check.id === id));
      await removeAddresses(addressStore, deletedIds);
      return list;
    },
  });
}

export function useCheckAddress(): (email: string) => Promise<BreachCheck> {
  const { api } = useServices();
  const addressStore = useAddressStore();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  async function checkAddress(email: string): Promise<BreachCheck> {
    const check = await unwrapResponse(api.POST("/breach/check", { body: { email } }));
    await saveAddress(addressStore, check.id, email).catch(showErrorToast);
    updateCachedChecks(queryClient, (checks) => [
      check,
      ...checks.filter(({ id }) => id !== check.id),
    ]);
    return check;
  }

  return (email) => checkAddress(email).finally(() => refreshChecks(queryClient));
}

export function useSetWatch(checkId: string): UseMutationResult<BreachCheck, unknown, boolean> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const params = { path: { check_id: checkId } };

  return useMutation({
    mutationFn: (watch: boolean) =>
      unwrapResponse(api.PATCH("/breach/checks/{check_id}", { params, body: { watch } })),
    onSuccess: (updatedCheck) =>
      updateCachedChecks(queryClient, (checks) =>
        checks.map((check) => (check.id === checkId ? updatedCheck : check)),
      ),
    onError: useErrorToast(),
    onSettled: () => refreshChecks(queryClient),
  });
}

export function useDeleteCheck(
  checkId: string,
  onDeleted?: () => void,
): UseMutationResult<void, unknown, void> {
  const { api } = useServices();
  const addressStore = useAddressStore();
  const queryClient = useQueryClient();
  const params = { path: { check_id: checkId } };

  return useMutation({
    mutationFn: async () => {
      await unwrapResponse(api.DELETE("/breach/checks/{check_id}", { params })).catch(
        (error: unknown) => {
          // `not_found` means that another phone or an earlier attempt already deleted it.
          if (!hasErrorCode(error, "not_found")) throw error;
        },
      );
      onDeleted?.();
      updateCachedChecks(queryClient, (checks) => checks.filter(({ id }) => id !== checkId));
      await removeAddresses(addressStore, [checkId]);
    },
    onError: useErrorToast(),
    onSettled: () => refreshChecks(queryClient),
  });
}
