/** Says that the posts on screen are a saved copy, and why. */

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isNetworkError } from "@/lib/errors";
import { Banner } from "@/ui";

export function CachedContentBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation("blog");
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={isNetworkError(error) ? t("cached.offline") : t("cached.error")}
    />
  );
}
