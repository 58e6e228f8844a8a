// The Kotlin and Swift sources parse. Neither parser checks types.
import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { it } from "node:test";

import { createTemporaryDirectory, findFiles, runCommand } from "./commands";

function parseSwift(filePaths: string[]): void {
  const script = path.join(__dirname, "parse_swift.py");
  runCommand("poetry", ["-C", "server", "run", "python", script, ...filePaths]);
}

it("passes ktlint on every Kotlin file", () => {
  const filePaths = ["app-switcher", "vpn-tunnel"].flatMap((moduleName) =>
    findFiles(`modules/${moduleName}/android/src`, ".kt"),
  );

  assert.doesNotThrow(() => runCommand("ktlint", filePaths));
});

it("parses every Swift file", () => {
  const filePaths = [...findFiles("modules", ".swift"), ...findFiles("targets", ".swift")];

  assert.doesNotThrow(() => parseSwift(filePaths));
});

it("reports a Swift syntax error", () => {
  const filePath = path.join(createTemporaryDirectory(), "Invalid.swift");
  writeFileSync(filePath, "func connect( {\n");

  assert.throws(() => parseSwift([filePath]), /Invalid\.swift:\d+: syntax error/);
});
