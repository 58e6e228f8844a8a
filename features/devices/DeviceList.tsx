/** The account's devices, this phone first. A row opens Rename and Remove. */

import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/lib/i18n/useErrorMessage";
import { Banner, BottomSheet, ConfirmDialog, List, ListItem, useToast } from "@/ui";

import { NameSheet } from "@/features/auth/NameSheet";
import { DeviceItem } from "./DeviceItem";
import { type Device, useRemoveDevice, useRenameDevice } from "./useDevices";

interface DeviceEditorProps {
  device: Device;
  onClose: () => void;
}

function RemoveDeviceDialog({ device, onClose }: DeviceEditorProps): ReactNode {
  const { t } = useTranslation("devices");
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useRemoveDevice(),
    onSuccess: () => {
      onClose();
      showToast(t("remove.done"));
    },
  });

  return (
    <ConfirmDialog
      visible
      destructive
      title={t("remove.title", { name: device.name })}
      message={t("remove.message")}
      confirmLabel={t("remove.action")}
      loading={isPending}
      onConfirm={() => mutate(device)}
      onCancel={onClose}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </ConfirmDialog>
  );
}

function DeviceEditor({
  device,
  onClose,
  onSignOut,
}: DeviceEditorProps & { onSignOut: () => void }): ReactNode {
  const { t } = useTranslation("devices");
  const renameDevice = useRenameDevice();
  const [action, setAction] = useState<"rename" | "remove" | null>(null);

  function handleRemove(): void {
    if (device.is_current) {
      onClose();
      onSignOut();
    } else {
      setAction("remove");
    }
  }

  if (action === "remove") return <RemoveDeviceDialog device={device} onClose={onClose} />;
  if (action === "rename") {
    return (
      <NameSheet
        required
        title={t("rename.title")}
        label={t("rename.label")}
        defaultName={device.name}
        onSave={(name) => renameDevice(device, name)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet visible title={device.name} onClose={onClose}>
      <List>
        <ListItem
          icon="pencil-outline"
          title={t("rename.action")}
          onPress={() => setAction("rename")}
        />
        <ListItem
          icon="trash-can-outline"
          tone="danger"
          title={t("remove.action")}
          onPress={handleRemove}
        />
      </List>
    </BottomSheet>
  );
}

interface DeviceListProps {
  devices: Device[];
  /** Removing this phone is the same as signing out. */
  onSignOut: () => void;
}

export function DeviceList({ devices, onSignOut }: DeviceListProps): ReactNode {
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const sortedDevices = [...devices].sort((a, b) => Number(b.is_current) - Number(a.is_current));

  return (
    <>
      <List>
        {sortedDevices.map((device) => (
          <DeviceItem key={device.id} device={device} onPress={() => setSelectedDevice(device)} />
        ))}
      </List>
      {selectedDevice && (
        <DeviceEditor
          device={selectedDevice}
          onClose={() => setSelectedDevice(null)}
          onSignOut={onSignOut}
        />
      )}
    </>
  );
}
