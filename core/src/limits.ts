export const QUERY_MIN_LENGTH = 2;
export const QUERY_MAX_LENGTH = 40;
export const SEARCH_RESULT_LIMIT = 25;
export const HIGHLIGHTS_PAGE_SIZE = 20;
export const FORM_LENGTH = 5;
export const FOLLOWED_TEAM_LIMIT = 20;
