import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { openDeviceDatabase } from "services/device/openDeviceDatabase";
import { createApp } from "./createApp";

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
    openDatabase: openDeviceDatabase,
  }),
);
