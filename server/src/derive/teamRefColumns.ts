import { teams } from "../db/schema/teams";

export const teamRefColumns = {
  id: teams.id,
  name: teams.name,
  shortName: teams.shortName,
  crestUrl: teams.crestUrl,
  color: teams.color,
};
