import type { League, Season } from "@centrespot/core/records/league";
import { Crest } from "components/Crest";
import { Row } from "components/Row";
import { GroupedList } from "components/Screen/GroupedList";
import { Text } from "components/Text";
import type { ReactElement } from "react";
import { links, open } from "utils/links";
import { spoken } from "utils/words";

export type SeasonWithLeague = Season & { league: League };

interface Props {
  seasons: readonly SeasonWithLeague[];
  empty: ReactElement;
}

export function SeasonList({ seasons, empty }: Props) {
  const current = seasons.filter(({ isCurrent }) => isCurrent);
  return (
    <GroupedList
      ruled
      sections={[
        { title: "Current seasons", items: current },
        {
          title: current.length > 0 ? "Other seasons" : "Seasons",
          items: seasons.filter(({ isCurrent }) => !isCurrent),
        },
      ]}
      empty={empty}
      renderItem={({ id, label, league }) => (
        <Row
          title={league.name}
          detail={league.country}
          label={spoken(league.name, league.country, label)}
          leading={
            <Crest url={league.logoUrl} size={40} placeholder="trophy" />
          }
          trailing={
            <Text weight="semibold" fitted>
              {label}
            </Text>
          }
          onPress={() => open(links.season(id))}
        />
      )}
    />
  );
}
