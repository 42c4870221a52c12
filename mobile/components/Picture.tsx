import { useRuntime } from "contexts/RuntimeContext";
import { Image, type ImageContentFit, type ImageStyle } from "expo-image";
import { useState, type ReactNode } from "react";
import type { StyleProp } from "react-native";
import { resolveAddress } from "utils/addresses";

interface Props {
  url: string | null;
  fit: ImageContentFit;
  style: StyleProp<ImageStyle>;
  /** Shown when there is no picture, or it fails to load. */
  placeholder: ReactNode;
}

export function Picture({ url, fit, style, placeholder }: Props) {
  const { apiUrl } = useRuntime();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!url || url === failedUrl) return placeholder;
  return (
    <Image
      accessibilityLabel=""
      source={resolveAddress(apiUrl, url)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit={fit}
      onError={() => setFailedUrl(url)}
      style={style}
    />
  );
}
