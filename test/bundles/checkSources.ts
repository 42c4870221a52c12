// Fails when an exported production bundle holds a file from dev/, bench/ or a test folder.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const TOOLING = /(^|\/)(dev|bench|test)\//;

const folder = process.argv[2];
const sourceMaps = readdirSync(folder, {
  recursive: true,
  encoding: "utf8",
}).filter((file) => file.endsWith(".hbc.map"));
assert.equal(
  sourceMaps.length,
  2,
  "Expected one source map for iOS and one for Android",
);

for (const file of sourceMaps) {
  const { sources } = JSON.parse(readFileSync(join(folder, file), "utf8"));
  const ours = (sources as string[])
    .map((source) => source.replace(process.cwd(), ""))
    .filter((source) => !source.includes("node_modules/"));

  assert(
    ours.some((source) => source.endsWith("createApp.tsx")),
    `${file} does not list the app's files`,
  );
  assert.deepEqual(
    ours.filter((source) => TOOLING.test(source)),
    [],
  );
  console.log(`${file}: ${ours.length} files of ours, none of them tooling`);
}
