const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// SQLite is WebAssembly on the web.
config.resolver.assetExts.push("wasm");
// Settings are written into the code, so a build must not reuse code cached under others.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = config;
