export const STORE_UNREACHABLE_MESSAGE = 'Can’t reach the store. Check your signal and try again.';
export const UNCONFIRMED_PREMIUM_MESSAGE = 'Connect to confirm Premium';
