// Generates server/openapi.json and the app's API types. With --check, only reports drift.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync("poetry", ["-C", "server", "run", "python", "-m", "dev.openapi"], {
    encoding: "utf8",
  });
  return {
    "server/openapi.json": document,
    "services/api/schema.generated.ts": COMMENT_HEADER + astToString(await openapiTS(document)),
  };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes("--check");
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!isCheck) {
      writeFileSync(path, content);
    } else if (readFileSync(path, "utf8") !== content) {
      console.error(`${path} differs from the server's schemas. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
