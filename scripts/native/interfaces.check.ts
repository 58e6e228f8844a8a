// Each adapter defines exactly the functions and events of its module's TypeScript interface.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, it } from "node:test";
import ts from "typescript";

import { findCaptures, findFiles } from "./commands";

const ADAPTERS = [
  { moduleName: "AppSwitcher", directory: "modules/app-switcher", extension: "kt" },
  { moduleName: "AppSwitcher", directory: "modules/app-switcher", extension: "swift" },
  { moduleName: "VpnTunnel", directory: "modules/vpn-tunnel", extension: "kt" },
  { moduleName: "VpnTunnel", directory: "modules/vpn-tunnel", extension: "swift" },
  { moduleName: "StoreBilling", directory: "modules/store-billing", extension: "swift" },
];

/** Captures the name and the closure's parameter list of a Kotlin or Swift function definition. */
const FUNCTION_PATTERN = /Function\("(\w+)"\)[^{]*\{\s*\(?((?:\w+: [\w[\]?]+(?:, )?)*)/g;

function readSource(directory: string, fileName: string): string {
  const [filePath] = findFiles(directory, fileName);
  assert.ok(filePath, `${directory} has no ${fileName}`);
  return readFileSync(filePath, "utf8");
}

/** An absent interface has no members. */
function getInterfaceMembers(directory: string, interfaceName: string): readonly ts.TypeElement[] {
  const source = readSource(directory, "index.ts");
  const declaration = ts
    .createSourceFile("index.ts", source, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .find((statement) => statement.name.text === interfaceName);
  return declaration?.members ?? [];
}

function formatSignature(name: string, parameterNames: string[]): string {
  return `${name}(${parameterNames.join(", ")})`;
}

for (const { moduleName, directory, extension } of ADAPTERS) {
  const fileName = `${moduleName}Module.${extension}`;

  describe(fileName, () => {
    const source = readSource(directory, fileName);

    it("registers the module name", () => {
      assert.deepEqual(findCaptures(source, /\bName\("(\w+)"\)/g), [moduleName]);
    });

    it("defines each function with its parameters in order", () => {
      const expected = getInterfaceMembers(directory, `${moduleName}Module`)
        .filter(ts.isMethodSignature)
        .filter((method) => method.name.getText() !== "addListener") // Expo provides it.
        .map((method) =>
          formatSignature(
            method.name.getText(),
            method.parameters.map((parameter) => parameter.name.getText()),
          ),
        );

      const actual = Array.from(source.matchAll(FUNCTION_PATTERN), ([, name = "", parameters]) =>
        formatSignature(name, parameters?.match(/\w+(?=:)/g) ?? []),
      );

      assert.deepEqual(actual.sort(), expected.sort());
    });

    it("declares and sends each event", () => {
      const expected = getInterfaceMembers(directory, `${moduleName}Events`)
        .map((member) => member.name?.getText())
        .sort();

      const declaration = findCaptures(source, /\bEvents\((.*)\)/g).join();

      assert.deepEqual(findCaptures(declaration, /"(\w+)"/g), expected);
      assert.deepEqual(findCaptures(source, /\bsendEvent\("(\w+)"/g), expected);
    });
  });
}
