import { WebView } from "react-native-webview";
import { useSurfaces } from "styles/surfaces";

export interface InAppBrowserProps {
  title: string;
  url: string;
}

export function InAppBrowser({ title, url }: InAppBrowserProps) {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      javaScriptEnabled={false}
      style={useSurfaces().page}
    />
  );
}
