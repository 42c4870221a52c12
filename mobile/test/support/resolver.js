const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// Gesture Handler's callbacks become worklets only in its source, which is what Metro bundles.
const entryFor = (request) => (manifest) =>
  request.startsWith("react-native-gesture-handler")
    ? { ...manifest, main: manifest["react-native"] }
    : manifest;

// Jest takes one resolver, and React Native and Worklets each bring their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveReactNative(path, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
        packageFilter: entryFor(request),
      }),
  });
