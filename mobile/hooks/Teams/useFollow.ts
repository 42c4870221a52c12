import { FOLLOWED_TEAM_LIMIT } from "@centrespot/core/limits";
import type { Team } from "@centrespot/core/records/team";
import { useRuntime } from "contexts/RuntimeContext";
import { useEffect } from "react";
import { reportFailedWrite, showToast } from "services/toasts";
import { useStore } from "zustand";

/** `linkedId` differs from the team's own id when it was followed before a merge. */
export function useFollow(team: Team, linkedId: string) {
  const { followed } = useRuntime();
  const teams = useStore(followed.rows);
  const followedId = teams.find(
    ({ id }) => id === team.id || id === linkedId,
  )?.id;

  // Keeps the name and crest on the device up to date.
  useEffect(() => {
    if (followedId)
      followed.follow({ ...team, id: followedId }).catch(console.warn);
  }, [followed, followedId, team]);

  function toggle() {
    if (followedId) followed.unfollow(followedId).catch(reportFailedWrite);
    else if (teams.length < FOLLOWED_TEAM_LIMIT)
      followed.follow(team).catch(reportFailedWrite);
    else
      showToast(
        `You can follow up to ${FOLLOWED_TEAM_LIMIT} teams. Unfollow one first.`,
      );
  }

  return { following: followedId !== undefined, toggle };
}
