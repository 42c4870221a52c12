import {
  QUERY_MAX_LENGTH,
  QUERY_MIN_LENGTH,
  SEARCH_RESULT_LIMIT,
} from "@centrespot/core/limits";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useRuntime } from "contexts/RuntimeContext";
import { useOnline } from "hooks/useOnline";
import { useAsRemote } from "hooks/useRemote";
import { useState } from "react";
import { Keyboard } from "react-native";
import type { SearchKind } from "services/device/recentSearches";
import { reportFailedWrite } from "services/toasts";
import { statusOf } from "utils/http";
import type { Remote } from "utils/remote";

export interface Search<Found> {
  text: string;
  error: string | null;
  /** Null until a search is made. */
  results: Remote<Found[]> | null;
  type: (text: string) => void;
  submit: (text: string) => void;
}

function useResults<Found>(options: UseQueryOptions<Found[]>): Remote<Found[]> {
  const query = useQuery(options);
  const remote = useAsRemote(query);
  const status = statusOf(query.error) ?? 0;
  // A refusal reads as nothing found, but stays an error in the cache, so it is asked again.
  if (status >= 400 && status < 500)
    return { ...remote, data: [], problem: null };
  // Earlier results stay readable offline, but never stand in for a failure.
  if (
    remote.problem === "unreachable" ||
    (remote.problem && remote.data?.length === 0)
  )
    return { ...remote, data: undefined };
  return { ...remote, data: remote.data?.slice(0, SEARCH_RESULT_LIMIT) };
}

/** Each query has its own cache entry, so a late reply never replaces a newer one. */
export function useSearch<Found>(
  kind: SearchKind,
  queryFor: (query: string) => UseQueryOptions<Found[]>,
): Search<Found> {
  const { searches } = useRuntime();
  const online = useOnline();
  const [text, setText] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [sought, setSought] = useState("");
  const results = useResults({ ...queryFor(sought), enabled: sought !== "" });

  function type(typed: string) {
    setText(typed);
    setError(null);
    if (typed === "") setSought("");
  }

  function submit(typed: string) {
    type(typed);
    if (!online) return;
    const query = typed.trim().slice(0, QUERY_MAX_LENGTH);
    if (query.length < QUERY_MIN_LENGTH) {
      setSought("");
      setError(`Enter at least ${QUERY_MIN_LENGTH} characters`);
      return;
    }
    Keyboard.dismiss();
    if (query === sought) void results.refresh();
    setSought(query);
    searches.record(kind, query).catch(reportFailedWrite);
  }

  return { text, error, results: sought ? results : null, type, submit };
}
