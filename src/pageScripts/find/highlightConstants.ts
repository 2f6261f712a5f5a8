export const MATCH_HIGHLIGHT_NAME = 'awhile-match';
export const CURRENT_HIGHLIGHT_NAME = 'awhile-current-match';

/** A CSS feature query that only WebKit satisfies. */
export const WEBKIT_CONDITION = '(background:-webkit-named-image(i))';
