/** Lists the account's devices. */

import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SignOutDialog } from "@/features/account/SignOutDialog";
import { DeviceList } from "@/features/devices/DeviceList";
import { useDevices } from "@/features/devices/useDevices";
import { useSubscription } from "@/features/subscription/useSubscription";
import { isNetworkError } from "@/lib/errors";
import { Card, EmptyState, ErrorState, ProgressBar, Screen, SkeletonRows, Text } from "@/ui";

function NoDevices(): ReactNode {
  const { t } = useTranslation(["devices", "home"]);
  const navigation = useNavigation();
  const needsPlan = useSubscription().data?.has_access === false;
  const choosePlanAction = {
    label: t("home:action.choosePlan"),
    onPress: () => navigation.navigate("SubscriptionGate"),
  };
  return (
    <EmptyState
      icon="cellphone-link"
      title={t("empty.title")}
      message={t("empty.message")}
      action={needsPlan ? choosePlanAction : undefined}
    />
  );
}

function DevicesContent({ onSignOut }: { onSignOut: () => void }): ReactNode {
  const { t } = useTranslation("devices");
  const { data, error, isFetching, refetch } = useDevices();

  if (error) return <ErrorState offline={isNetworkError(error)} onRetry={() => void refetch()} />;
  if (!data) return <SkeletonRows rowCount={3} />;

  const { devices, max_device_count: maxCount } = data;
  if (devices.length === 0) return isFetching ? <SkeletonRows rowCount={3} /> : <NoDevices />;

  const usage = t("usage", { used: devices.length, count: maxCount });
  return (
    <>
      <Card>
        <Text variant="heading">{usage}</Text>
        <ProgressBar
          label={usage}
          progress={devices.length / maxCount}
          tone={devices.length < maxCount ? "brand" : "warning"}
        />
        <Text variant="caption" color="secondary">
          {t("hint")}
        </Text>
      </Card>
      <DeviceList devices={devices} onSignOut={onSignOut} />
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation("devices");
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen title={t("title")}>
      <DevicesContent onSignOut={() => setIsSigningOut(true)} />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
