import type { PickedTeam } from "services/slots";
import type { DeviceDatabase } from "./DeviceDatabase";
import { openListStore } from "./listStore";

export async function openFollowedTeams(db: DeviceDatabase) {
  const { rows, write } = await openListStore(db, () =>
    db.getAllAsync<PickedTeam>("select * from followedTeams order by name", []),
  );

  return {
    rows,
    follow: (team: PickedTeam) =>
      write([
        "insert or replace into followedTeams values (?, ?, ?, ?, ?, ?)",
        [
          team.id,
          team.name,
          team.shortName,
          team.country,
          team.crestUrl,
          team.color,
        ],
      ]),
    unfollow: (id: string) =>
      write(["delete from followedTeams where id = ?", [id]]),
  };
}
