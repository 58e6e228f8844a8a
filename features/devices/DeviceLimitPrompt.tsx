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

function DeviceReplacementSheet({ onClose }: { onClose: () => void }): ReactNode {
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

  if (!devicesQuery.data) {
    return (
      <BottomSheet visible title={t("limit.title")} onClose={onClose}>
        {devicesQuery.isPending ? (
          <SkeletonRows rowCount={5} />
        ) : (
          <ErrorState
            offline={isNetworkError(devicesQuery.error)}
            onRetry={() => void devicesQuery.refetch()}
          />
        )}
      </BottomSheet>
    );
  }

  const { devices, max_device_count: maxCount } = devicesQuery.data;
  // A device may have been removed since the refusal, here or in the portal.
  const isAtLimit = devices.length >= maxCount;
  const selectedDevice = devices.find((device) => device.id === selectedId);
  const footer = (
    <>
      {replacement.error && <Banner tone="danger" message={getErrorMessage(replacement.error)} />}
      <Button
        label={isAtLimit || selectedDevice ? t("limit.confirm") : t("limit.add")}
        disabled={isAtLimit && !selectedDevice}
        loading={replacement.isPending}
        onPress={() => replacement.mutate(selectedDevice)}
      />
    </>
  );

  return (
    <BottomSheet visible title={t("limit.title")} onClose={onClose} footer={footer}>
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
    </BottomSheet>
  );
}

export function DeviceLimitPrompt(): ReactNode {
  const [isOpen, setIsOpen] = useLimitPromptState();
  return isOpen && <DeviceReplacementSheet onClose={() => setIsOpen(false)} />;
}
