// The engine compiles for the phones, and the adapters match the bindings that gobind generates.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import {
  createTemporaryDirectory,
  findCaptures,
  findFiles,
  ROOT_DIRECTORY,
  runCommand,
} from "./commands";

const ENGINE_DIRECTORY = path.join(ROOT_DIRECTORY, "modules/vpn-tunnel/engine");

const GO_TARGETS = [
  { GOOS: "android", GOARCH: "arm64" },
  { GOOS: "android", GOARCH: "arm" },
  { GOOS: "ios", GOARCH: "arm64" },
];

const ADAPTERS = [
  {
    language: "Kotlin",
    platformFileName: "AndroidPlatform.kt",
    filePaths: findFiles("modules/vpn-tunnel/android/src", ".kt"),
  },
  {
    language: "Swift",
    platformFileName: "ApplePlatform.swift",
    filePaths: [
      ...findFiles("modules/vpn-tunnel/ios", ".swift"),
      ...findFiles("targets", ".swift"),
    ],
  },
];

function readFiles(filePaths: string[]): string {
  assert.notEqual(filePaths.length, 0, "filePaths is empty");
  return filePaths.map((filePath) => readFileSync(filePath, "utf8")).join("\n");
}

function assertSubset(subset: string[], superset: string[]): void {
  assert.notEqual(subset.length, 0, "subset is empty");
  assert.deepEqual(
    subset.filter((name) => !superset.includes(name)),
    [],
  );
}

for (const target of GO_TARGETS) {
  it(`compiles the engine for ${target.GOOS}/${target.GOARCH}`, () => {
    assert.doesNotThrow(() =>
      runCommand("go", ["build", "."], { cwd: ENGINE_DIRECTORY, env: target }),
    );
  });
}

describe("the bindings", () => {
  const outputDirectory = createTemporaryDirectory();
  runCommand("go", ["tool", "gobind", "-lang=java,objc", `-outdir=${outputDirectory}`, "."], {
    cwd: ENGINE_DIRECTORY,
  });

  function readBinding(suffix: string): string {
    return readFiles(findFiles(outputDirectory, suffix));
  }

  it("skip no declaration in Java", () => {
    assert.deepEqual(findCaptures(readBinding(".java"), /\/\/ (skipped .*)/g), []);
  });

  it("skip no declaration in Objective-C", () => {
    assert.deepEqual(findCaptures(readBinding(".objc.h"), /\/\/ (skipped .*)/g), []);
  });

  // Methods and constants have the same names in both bindings.
  for (const { language, platformFileName, filePaths } of ADAPTERS) {
    it(`have no Platform method that the ${language} adapter lacks`, () => {
      const platformSource = readFiles(filePaths.filter((name) => name.endsWith(platformFileName)));

      assertSubset(
        findCaptures(readBinding("/Platform.java"), /public \S+ (\w+)\(/g),
        findCaptures(platformSource, /\bfunc? (\w+)\(/g),
      );
    });

    it(`have each Engine method that the ${language} adapter calls`, () => {
      assertSubset(
        findCaptures(readFiles(filePaths), /\bengine\.(\w+)\(/g),
        findCaptures(readBinding("/Engine.java"), /public native \S+ (\w+)\(/g),
      );
    });

    it(`have each constant that the ${language} adapter reads`, () => {
      assertSubset(
        findCaptures(readFiles(filePaths), /\bVpnengine\.?((?:Event|Profile)\w+)/g),
        findCaptures(readBinding("/Vpnengine.java"), /public static final String (\w+)/g),
      );
    });
  }
});
