import { announce } from "./announce";
import { startExpo } from "./expo";
import { requireFreePort } from "./ports";
import { launch } from "./processes";
import { readAppSettings } from "./settings";

await launch(async () => {
  const { APP_PORT, EXPO_PUBLIC_CONTENT_STAND_IN: mode = "normal" } =
    readAppSettings(process.env);
  await requireFreePort(APP_PORT, "APP_PORT");
  await startExpo(APP_PORT, { EXPO_PUBLIC_CONTENT_STAND_IN: mode });
  announce(APP_PORT, `the stand-in (${mode})`);
});
