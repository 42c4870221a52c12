import { router, useNavigation } from "expo-router";
import { links } from "utils/links";

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap would close the screen beneath as well.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(links.versus);
  };
}
