// Runs `expo prebuild` on a copy of the project, so that the working tree's native projects stay.
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory, ROOT_DIRECTORY, runCommand, runExpo } from "./commands";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json", "targets"];

/** Returns the directory of the generated native project. */
export function prebuildProject(platform: "android" | "ios"): string {
  const projectDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );

  runExpo(["prebuild", "--no-install", "--platform", platform], { cwd: projectDirectory });
  return path.join(projectDirectory, platform);
}

/** Runs the command through which Gradle and CocoaPods find the native modules. */
export function runAutolinking<Result>(
  command: "resolve" | "react-native-config",
  platform: "android" | "apple",
): Result {
  return JSON.parse(
    runCommand("npx", ["expo-modules-autolinking", command, "--platform", platform, "--json"]),
  );
}
