import { View } from "react-native";
import { layout } from "styles/layout";
import { useSurfaces } from "styles/surfaces";
import { Icon } from "./Icon";
import { Picture } from "./Picture";

export function Portrait({
  url,
  size = 44,
}: {
  url: string | null;
  size?: number;
}) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[useSurfaces().card, layout.centred, circle]}>
      <Picture
        url={url}
        fit="cover"
        style={circle}
        placeholder={<Icon name="person" size={size * 0.55} tone="outline" />}
      />
    </View>
  );
}
