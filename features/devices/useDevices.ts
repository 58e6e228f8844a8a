/** Reads, renames and removes the account's devices. */

import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { hasErrorCode } from "@/lib/errors";
import type { ApiSchemas } from "@/services/api/client";
import { unwrapResponse } from "@/services/api/errors";
import { queryKeys } from "@/services/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

export type Device = ApiSchemas["DeviceResponse"];

export function useDevices(): UseQueryResult<ApiSchemas["DeviceList"]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.devices,
    queryFn: () => unwrapResponse(api.GET("/devices")),
  });
}

export function useRenameDevice(): (device: Device, name: string) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return async (device, name) => {
    const params = { path: { device_id: device.id } };
    await unwrapResponse(api.PATCH("/devices/{device_id}", { params, body: { name } }));
    await queryClient.invalidateQueries({ queryKey: queryKeys.devices });
  };
}

/** A device that is already gone counts as removed. */
export function useRemoveDevice(): (device: Device) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return async (device) => {
    const params = { path: { device_id: device.id } };
    try {
      await unwrapResponse(api.DELETE("/devices/{device_id}", { params }));
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
    }
    await queryClient.invalidateQueries({ queryKey: queryKeys.devices });
  };
}
