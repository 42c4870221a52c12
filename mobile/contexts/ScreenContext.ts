import { createContext } from "react";

/** What a screen tells the list or page that scrolls inside it. */
export const ScreenContext = createContext<{
  /** Space to leave under the content for the bars that float over it. */
  clearance: number;
  refreshing?: boolean;
  onRefresh?: () => void;
}>({ clearance: 0 });
