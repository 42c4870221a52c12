import { View, type ViewProps } from "react-native";
import { useSurfaces } from "styles/surfaces";

export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[useSurfaces().panel, style]} {...rest} />;
}
