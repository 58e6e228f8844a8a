/** The phone's launchable apps. Names load first, and each icon when its row is rendered. */

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useLanguage } from "@/lib/i18n/useLanguage";
import type { InstalledApp } from "@/modules/vpn-tunnel";
import { useServices } from "@/services/ServicesContext";

/** An icon leaves memory this long after its row was last rendered. */
const ICON_GC_TIME_MS = 60_000;

/** Sorted by name. The native module never lists this app, which is always tunneled. */
export function useInstalledApps(): UseQueryResult<InstalledApp[]> {
  const { tunnel } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: ["installedApps", language],
    queryFn: async () => {
      const { compare } = new Intl.Collator(language);
      const apps = await tunnel.listApps();
      return [...apps].sort((first, second) => compare(first.name, second.name));
    },
  });
}

/** A data URI, or null while the icon loads and if there is none. */
export function useAppIcon(packageName: string): string | null {
  const { tunnel } = useServices();
  const { data } = useQuery({
    queryKey: ["appIcon", packageName],
    queryFn: () => tunnel.getAppIcon(packageName),
    staleTime: Infinity,
    gcTime: ICON_GC_TIME_MS,
  });
  return data ?? null;
}
