import "@expo/metro-runtime";
import { createApp } from "@centrespot/mobile/createApp";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { openDeviceDatabase } from "services/device/openDeviceDatabase";
import { createAdStandIn, type AdMode } from "./standIns/ads/adStandIn";
import {
  createContentStandIn,
  type ContentMode,
} from "./standIns/content/contentStandIn";
import { standInPolicyPage } from "./standIns/content/policyPage";
import { createPushStandIn } from "./standIns/pushStandIn";

const contentMode = process.env.EXPO_PUBLIC_CONTENT_STAND_IN as
  ContentMode | undefined;
const adMode = process.env.EXPO_PUBLIC_ADS_STAND_IN as
  AdMode | "none" | undefined;

/** The service runs on the machine that served the app, by whatever name it was reached. */
function localServiceUrl(): string {
  const host =
    Platform.OS === "web"
      ? location.hostname
      : Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const content = contentMode
  ? {
      apiUrl: "",
      adapter: createContentStandIn(contentMode).adapter,
      policyPage: standInPolicyPage,
    }
  : { apiUrl: process.env.EXPO_PUBLIC_API_URL || localServiceUrl() };
const ads = adMode === "none" ? undefined : createAdStandIn(adMode);

registerRootComponent(
  createApp(
    {
      ...content,
      allowPlainHttp: true,
      openDatabase: openDeviceDatabase,
      ads,
      push: createPushStandIn(),
    },
    ads?.Overlay,
  ),
);
