import type { League } from "@centrespot/core/records/league";
import { Crest } from "components/Crest";
import { Message } from "components/Message";
import { Row } from "components/Row";
import { GroupedList } from "components/Screen/GroupedList";
import { Text } from "components/Text";
import { links, open } from "utils/links";
import { spoken } from "utils/words";

export function SeasonList({ leagues }: { leagues: readonly League[] }) {
  const seasons = leagues.flatMap((league) =>
    league.seasons.map((season) => ({ ...season, league })),
  );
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
      empty={
        <Message
          icon="trophy-outline"
          title="No Data"
          hint="No league has been published yet. Try again later."
        />
      }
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
