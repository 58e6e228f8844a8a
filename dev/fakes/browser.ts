/** Stand-ins for the phone services that a browser lacks. */

import type { Services } from "@/services/ServicesContext";
import { createStorageService } from "@/services/storage.service";

export function createBrowserStandIns(): Pick<
  Services,
  "biometrics" | "secureStorage" | "sharing"
> {
  return {
    biometrics: {
      isAvailable: async () => true,
      authenticate: async ({ promptMessage }) =>
        window.confirm(promptMessage) ? "success" : "canceled",
      setAppSwitcherProtection: async () => {},
    },
    secureStorage: createStorageService(),
    sharing: {
      shareJsonFile: async (fileName, json) => {
        const link = document.createElement("a");
        link.download = fileName;
        link.href = `data:application/json,${encodeURIComponent(json)}`;
        link.click();
      },
      deleteSharedFiles: () => {},
    },
  };
}
