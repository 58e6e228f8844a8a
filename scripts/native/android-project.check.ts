// The generated Android project links the tunnel and requests only the allowed permissions.
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { AndroidConfig } from "expo/config-plugins";

import { findCaptures, ROOT_DIRECTORY } from "./commands";
import { prebuildProject, runAutolinking } from "./prebuild";

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeLibraries {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

const MANIFEST_PATH = "src/main/AndroidManifest.xml";

/** The table in the store listing is the allowed list, so each permission has a stated reason. */
function readAllowedPermissions(): string[] {
  const listing = readFileSync(path.join(ROOT_DIRECTORY, "docs/store-listing.md"), "utf8");
  return findCaptures(listing, /^\| `([A-Z_]+)` /gm).map((name) => `android.permission.${name}`);
}

function findLibraryDirectories(): string[] {
  const { modules } = runAutolinking<ExpoModules>("resolve", "android");
  const { dependencies } = runAutolinking<ReactNativeLibraries>("react-native-config", "android");
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((library) => library.platforms.android),
  ].map((project) => project.sourceDir);
}

/** Merges as Gradle does, except for the manifests of Maven dependencies, which are not on disk. */
async function mergePermissions(projectDirectories: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    projectDirectories
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const permissions = new Set(elements.map((element) => element.$["android:name"]));
  for (const element of elements) {
    if (element.$["tools:node"] === "remove") {
      permissions.delete(element.$["android:name"]);
    }
  }
  return [...permissions].sort();
}

describe("the Android project", () => {
  const appDirectory = path.join(prebuildProject("android"), "app");
  const libraryDirectories = findLibraryDirectories();

  for (const moduleName of ["app-switcher", "vpn-tunnel"]) {
    it(`links the ${moduleName} module`, () => {
      const moduleDirectory = path.join(ROOT_DIRECTORY, "modules", moduleName, "android");

      assert.ok(libraryDirectories.includes(moduleDirectory));
    });
  }

  it("requests exactly the permissions that docs/store-listing.md explains", async () => {
    const permissions = await mergePermissions([appDirectory, ...libraryDirectories]);

    assert.deepEqual(permissions, readAllowedPermissions());
  });

  it("disables backups", () => {
    const manifest = readFileSync(path.join(appDirectory, MANIFEST_PATH), "utf8");

    assert.match(manifest, /android:allowBackup="false"/);
  });

  it("allows no cleartext traffic in a release", () => {
    const manifest = readFileSync(path.join(appDirectory, MANIFEST_PATH), "utf8");

    assert.doesNotMatch(manifest, /usesCleartextTraffic|networkSecurityConfig/);
  });
});
