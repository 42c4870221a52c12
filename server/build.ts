import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["src/commands/serve.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // Libraries load from node_modules. Only core, which is TypeScript, is bundled.
  external: Object.keys(manifest.dependencies).filter(
    (name) => name !== "@centrespot/core",
  ),
});
