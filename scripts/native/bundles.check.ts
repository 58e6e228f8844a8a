// The release bundles build for both phones and hold nothing from dev/ or test/.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { before, describe, it } from "node:test";

import { createTemporaryDirectory, findFiles, runExpo } from "./commands";

/** A source map lists the bundle's modules as paths from the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

const outputDirectory = createTemporaryDirectory();

function readBundleSources(platform: string): string[] {
  return findFiles(path.join(outputDirectory, "_expo/static/js", platform), ".map").flatMap(
    (mapPath): string[] => JSON.parse(readFileSync(mapPath, "utf8")).sources,
  );
}

describe("expo export", () => {
  // Compiling to bytecode would not change the module list.
  before(() =>
    runExpo(["export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory]),
  );

  for (const platform of ["android", "ios"]) {
    it(`bundles the production entry for ${platform}`, () => {
      assert.ok(readBundleSources(platform).includes("/index.ts"));
    });

    it(`bundles no development or test source for ${platform}`, () => {
      const sources = readBundleSources(platform);

      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });
  }
});

it("refuses to bundle a release with a cleartext API address", () => {
  // Gradle and Xcode bundle a release with this command.
  const command = ["export:embed", "--platform", "android", "--dev", "false"];
  const bundlePath = path.join(outputDirectory, "index.android.bundle");
  const env = { STATESIDE_API_URL: "http://api.example.com" };

  assert.throws(
    () => runExpo([...command, "--bundle-output", bundlePath], { env }),
    /STATESIDE_API_URL must be an https/,
  );
});
