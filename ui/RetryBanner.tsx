/** Reports a failed load beside the content that is still shown, and offers a retry. */

import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";

interface RetryBannerProps extends Omit<ComponentProps<typeof Banner>, "action"> {
  onRetry: () => void;
}

export function RetryBanner({ onRetry, ...bannerProps }: RetryBannerProps): ReactNode {
  const { t } = useTranslation("ui");
  return <Banner {...bannerProps} action={{ label: t("retry"), onPress: onRetry }} />;
}
