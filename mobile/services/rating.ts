import { openURL } from "expo-linking";
import { isAvailableAsync, requestReview } from "expo-store-review";
import { Platform } from "react-native";
import { showToast } from "./toasts";

function reviewPage(): string | undefined {
  if (Platform.OS === "android") return process.env.EXPO_PUBLIC_PLAY_STORE_URL;
  const listing =
    Platform.OS === "ios" && process.env.EXPO_PUBLIC_APP_STORE_URL;
  return listing
    ? `${listing.replace(/\?.*/, "")}?action=write-review`
    : undefined;
}

async function askInApp(): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  await requestReview();
  return true;
}

function openStore(page: string): void {
  openURL(page).catch(() => showToast("Couldn't open the store"));
}

export async function rateApp(): Promise<void> {
  const page = reviewPage();
  const asked = await askInApp().catch(() => false);
  if (asked) {
    // Both stores ration their form, and neither says whether it appeared.
    showToast(
      "Thanks! You can also review us in the store.",
      page ? { label: "Open", onPress: () => openStore(page) } : undefined,
    );
  } else if (page) {
    openStore(page);
  } else {
    showToast("Rating needs the app from the App Store or Google Play");
  }
}
