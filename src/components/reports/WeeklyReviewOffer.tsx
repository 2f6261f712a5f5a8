/** The start page's offer of last week's review. */
export function WeeklyReviewOffer() {
    return null;
}
