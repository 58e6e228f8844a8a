/** Filters the installed apps by chip and by search text. */

import type { InstalledApp } from "@/modules/vpn-tunnel";

export const APP_FILTERS = ["all", "selected", "system"] as const;
export type AppFilter = (typeof APP_FILTERS)[number];

interface FilterOptions {
  filter: AppFilter;
  searchText: string;
  selectedPackages: Set<string>;
}

/** Ignores case, accents, character width and surrounding spaces. */
function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

export function filterApps(
  apps: InstalledApp[],
  { filter, searchText, selectedPackages }: FilterOptions,
): InstalledApp[] {
  const query = normalizeText(searchText);
  return apps.filter(({ name, packageName, isSystemApp }) => {
    if (filter === "selected" && !selectedPackages.has(packageName)) return false;
    if (filter === "system" && !isSystemApp) return false;
    // Only a query with a dot searches package names, most of which contain "com" or "android".
    return normalizeText(query.includes(".") ? `${name} ${packageName}` : name).includes(query);
  });
}
