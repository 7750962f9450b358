/** The first element of the key of every query that holds premium data. A confirmed loss of premium removes them. */
export const PREMIUM_QUERY_KEY = 'premium';
