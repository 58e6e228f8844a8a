/** Hands a file to the system's share sheet. */

import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SharingService {
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** A shared file outlives the sheet, because the receiving app may read it later. */
  deleteSharedFiles: () => void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

export function createSharingService(): SharingService {
  return {
    shareJsonFile: async (fileName, json) => {
      const file = new File(getSharedDirectory(), fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },
    deleteSharedFiles: () => {
      const directory = getSharedDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
