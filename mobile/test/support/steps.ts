import { screen } from "expo-router/testing-library";
import { fill, tap } from "./gestures";
import type { Name } from "./queries";

/** Real Madrid against Barcelona. */
export const CHART = "/compare/t_rma/t_bar";
export const SEASON = "/season/s_current";
/** Real Madrid 2-1 Barcelona, with every section and a highlight. */
export const MATCH = "/match/m_current_rma_bar";
export const TEAM = "/team/t_rma";
export const PLAYER = "/player/p_alvaro_montalban";

// The tab bar's "VS" comes after it.
export const versusButton = () =>
  screen.getAllByRole("button", { name: "VS" })[0];

export async function search(field: string, query: string) {
  await fill(field, query);
  await tap(`Search ${field.toLowerCase()}`);
}

export async function pickTeam(side: "Left" | "Right", name: string) {
  await search(`${side} team`, name);
  await tap(new RegExp(`^${name}, \\w+ · `));
}

async function giveName(action: "Save" | "Rename", name: string) {
  await tap(action);
  await fill("Name (optional)", name);
  await tap(action);
}

export const saveAs = (name: string) => giveName("Save", name);
export const renameTo = (name: string) => giveName("Rename", name);

export async function chooseInSettings(name: Name) {
  await tap("Settings");
  await tap(name);
}

export async function clearHistory() {
  await chooseInSettings("Clear history");
  await tap("Clear");
}
