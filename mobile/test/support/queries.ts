import { isHiddenFromAccessibility, screen } from "expo-router/testing-library";

export type Name = string | RegExp;

// Each of these sees only the screen in front, and gives null when nothing fits.
export const text = (words: Name) => screen.queryByText(words);
export const button = (name: Name) => screen.queryByRole("button", { name });
export const heading = (name: Name) => screen.queryByRole("heading", { name });
export const labelled = (label: Name) => screen.queryByLabelText(label);

export const texts = (words: Name) => screen.queryAllByText(words);
export const skeletons = () => screen.queryAllByRole("progressbar");

/** What a screen reader says for each element of this role, from the top. */
export function labels(role: Name, pattern = /./): string[] {
  return screen
    .queryAllByRole(role)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel)
    .filter((label) => pattern.test(label));
}

export const headings = () =>
  screen.queryAllByRole("heading").map(({ children }) => children.join(""));

/** The native views on the screen in front that have this prop. */
export const viewsWith = (prop: string) =>
  screen.UNSAFE_root.findAll(
    (view) =>
      typeof view.type === "string" &&
      view.props[prop] &&
      !isHiddenFromAccessibility(view),
  );

/** The rows of a paired-bar chart, such as "Wins: Alder 4, Birch 3, Alder better". */
export const pairedBars = () => labels("img", /^[\w %]+: \D+ [\d.–]+%?, /);

export const savedComparisons = () =>
  labels("button", /^Delete ./).map((label) => label.replace("Delete ", ""));

export const recentSearches = () =>
  labels("button", /^Search again for /).map((label) =>
    label.replace("Search again for ", ""),
  );

export const OFFLINE_BANNER = "Offline – showing saved data";
export const UNREACHABLE = "Can't reach server";
export const REFRESH_FAILED = "Can't reach server – showing saved data";
