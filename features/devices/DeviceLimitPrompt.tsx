/** Opens when registration is refused: lists the devices, removes one, and registers this phone. */

import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { isNetworkError } from "@/lib/errors";
import { useErrorMessage } from "@/lib/i18n/useErrorMessage";
import { Banner, BottomSheet, Button, ErrorState, List, SkeletonRows, Text, useToast } from "@/ui";

import { DeviceItem } from "./DeviceItem";
import { useLimitPromptState } from "./RegistrationProvider";
import { type Device, useDevices, useRemoveDevice } from "./useDevices";
import { useRegisterDevice } from "./useRegisterDevice";

function DeviceReplacementForm(): ReactNode {
  const { t } = useTranslation("devices");
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const devicesQuery = useDevices();
  const removeDevice = useRemoveDevice();
  const registerDevice = useRegisterDevice();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const replacement = useMutation({
    mutationFn: async (device: Device | undefined) => {
      if (device) await removeDevice(device);
      await registerDevice();
    },
    onSuccess: () => showToast(t("limit.done")),
  });

  if (devicesQuery.isPending) return <SkeletonRows rowCount={5} />;
  if (!devicesQuery.data) {
    return (
      <ErrorState
        offline={isNetworkError(devicesQuery.error)}
        onRetry={() => void devicesQuery.refetch()}
      />
    );
  }

  const { devices, max_device_count: maxCount } = devicesQuery.data;
  // A device may have been removed since the refusal, here or in the portal.
  const isAtLimit = devices.length >= maxCount;
  const selectedDevice = devices.find((device) => device.id === selectedId);
  return (
    <>
      <Text color="secondary">{t("limit.message", { count: maxCount })}</Text>
      <List role="radiogroup" aria-label={t("title")}>
        {devices.map((device) => (
          <DeviceItem
            key={device.id}
            device={device}
            selected={device.id === selectedId}
            onPress={() => setSelectedId(device.id)}
          />
        ))}
      </List>
      {replacement.error && <Banner tone="danger" message={getErrorMessage(replacement.error)} />}
      <Button
        label={isAtLimit || selectedDevice ? t("limit.confirm") : t("limit.add")}
        disabled={isAtLimit && !selectedDevice}
        loading={replacement.isPending}
        onPress={() => replacement.mutate(selectedDevice)}
      />
    </>
  );
}

export function DeviceLimitPrompt(): ReactNode {
  const { t } = useTranslation("devices");
  const [isOpen, setIsOpen] = useLimitPromptState();
  return (
    <BottomSheet visible={isOpen} title={t("limit.title")} onClose={() => setIsOpen(false)}>
      <DeviceReplacementForm />
    </BottomSheet>
  );
}
