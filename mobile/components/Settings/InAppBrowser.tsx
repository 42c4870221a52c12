import { ProblemMessage } from "components/ProblemMessage";
import { useState } from "react";
import { WebView } from "react-native-webview";
import { useSurfaces } from "styles/surfaces";

export interface InAppBrowserProps {
  title: string;
  url: string;
}

export function InAppBrowser({ title, url }: InAppBrowserProps) {
  const surfaces = useSurfaces();
  const [failed, setFailed] = useState(false);
  if (failed)
    return (
      <ProblemMessage problem="unreachable" onRetry={() => setFailed(false)} />
    );
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
      style={surfaces.page}
    />
  );
}
