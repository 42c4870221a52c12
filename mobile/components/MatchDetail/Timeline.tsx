import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import { inFirstHalf } from "@centrespot/core/rules/timeline";
import { Panel } from "components/Panel";
import { Divider } from "./Divider";
import { EventRow } from "./EventRow";
import { NotAvailable } from "./NotAvailable";

export function Timeline({ match }: { match: MatchDetail }) {
  if (match.events.length === 0) return <NotAvailable />;

  const rows = match.events.map((event, index) => (
    <EventRow
      key={index}
      event={event}
      team={event.teamId === match.homeTeamId ? match.homeTeam : match.awayTeam}
    />
  ));
  const beforeBreak = match.events.filter(inFirstHalf).length;
  const finished = match.status === "finished";
  const reachedBreak =
    finished || match.htHome !== null || beforeBreak < rows.length;

  return (
    <Panel>
      <Divider text="Kick-off" />
      {rows.slice(0, beforeBreak)}
      {reachedBreak && <Divider text="Half-time" />}
      {rows.slice(beforeBreak)}
      {finished && <Divider text="Full time" />}
    </Panel>
  );
}
