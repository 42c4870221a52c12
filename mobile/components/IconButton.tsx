import type { Tone } from "constants/theme";
import { layout } from "styles/layout";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  size?: number;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, size = 24, tone, ...control }: Props) {
  return (
    <Touchable style={layout.centred} {...control}>
      <Icon name={icon} size={size} tone={control.disabled ? "rule" : tone} />
    </Touchable>
  );
}
