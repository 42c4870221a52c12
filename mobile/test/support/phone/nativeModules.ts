import "./appState";
import "./network";

// The router's testing library forces this mock, which lacks CSS animations.
jest.mock("react-native-reanimated/mock", () =>
  jest.requireActual("react-native-reanimated"),
);

// Nothing is laid out here, so every list is 900 points high and every row 100.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheet").bottomSheet);
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-video", () => require("./video").expoVideo);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-store-review", () => ({
  isAvailableAsync: jest.fn(async () => true),
  requestReview: jest.fn(async () => undefined),
}));
