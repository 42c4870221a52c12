import type { InAppBrowserProps } from "./InAppBrowser";

/** react-native-webview has no web build. */
export function InAppBrowser({ title, url }: InAppBrowserProps) {
  return <iframe title={title} src={url} style={{ flex: 1, border: 0 }} />;
}
