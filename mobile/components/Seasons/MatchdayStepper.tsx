import { IconButton } from "components/IconButton";
import { Picker } from "components/Picker";
import { View } from "react-native";
import { layout } from "styles/layout";

interface Props {
  last: number;
  /** Left out for the latest table. */
  matchday: number | undefined;
  onChange: (matchday: number | undefined) => void;
}

export function MatchdayStepper({ last, matchday, onChange }: Props) {
  const shown = matchday ?? last;
  const choose = (next: number) => onChange(next === last ? undefined : next);
  const options = Array.from({ length: last }, (_, back) => ({
    value: last - back,
    label: back === 0 ? "Latest table" : `After matchday ${last - back}`,
  }));

  return (
    <View style={layout.row}>
      <Picker
        label="Matchday"
        options={options}
        value={shown}
        onChange={choose}
      />
      <IconButton
        icon="chevron-back"
        label="Earlier matchday"
        disabled={shown <= 1}
        onPress={() => choose(shown - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Later matchday"
        disabled={shown >= last}
        onPress={() => choose(shown + 1)}
      />
    </View>
  );
}
