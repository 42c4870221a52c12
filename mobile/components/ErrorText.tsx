import { useAnnouncement } from "hooks/useAnnouncement";
import { Text } from "./Text";

export function ErrorText({
  children,
  align,
}: {
  children: string;
  align?: "center";
}) {
  useAnnouncement(children);
  return (
    <Text role="alert" size={14} tone="alert" align={align}>
      {children}
    </Text>
  );
}
