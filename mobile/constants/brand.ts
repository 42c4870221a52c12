export const APP_NAME = "Centrespot";
export const TAGLINE = "Any two teams, side by side.";
export const STORE_TEXT = `${APP_NAME}: compare any two football teams, watch highlights, and follow tables and players.`;
