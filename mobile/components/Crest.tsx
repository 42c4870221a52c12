import { Icon, type IconName } from "./Icon";
import { Picture } from "./Picture";

interface Props {
  url: string | null;
  size?: number;
  placeholder?: IconName;
}

export function Crest({ url, size = 28, placeholder = "shield" }: Props) {
  return (
    <Picture
      url={url}
      fit="contain"
      style={{ width: size, height: size }}
      placeholder={<Icon name={placeholder} size={size} tone="rule" />}
    />
  );
}
