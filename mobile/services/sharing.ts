import { STORE_TEXT } from "constants/brand";
import { setStringAsync } from "expo-clipboard";
import { createURL } from "expo-linking";
import { Share } from "react-native";
import { resolveAddress } from "utils/addresses";
import { showToast } from "./toasts";

/** A link for someone else: to the web build where there is one, or else into the app. */
export function publicLink(link: string): string {
  const site = process.env.EXPO_PUBLIC_WEB_URL;
  return resolveAddress(site || createURL("/"), link);
}

/** Where there is no share sheet, as in most desktop browsers, it copies the text. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const cancelled = error instanceof Error && error.name === "AbortError";
    if (cancelled) return;
    const copied = await setStringAsync(message).catch(() => false);
    showToast(
      copied ? "Copied to the clipboard" : "Sharing isn't available here",
    );
  }
}

export function shareApp(): Promise<void> {
  const lines = [
    STORE_TEXT,
    process.env.EXPO_PUBLIC_APP_STORE_URL,
    process.env.EXPO_PUBLIC_PLAY_STORE_URL,
  ];
  return shareText(lines.filter(Boolean).join("\n"));
}
