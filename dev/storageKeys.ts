/** End-to-end tests store their own server's address in the browser under this key. */
export const API_URL_KEY = 'dev.apiUrl';

/** Holds the `BillingMode` of the fake billing. */
export const BILLING_MODE_KEY = 'dev.billingMode';

/** Holds the changes, as JSON, that the next database starts with. */
export const SEED_CHANGES_KEY = 'dev.seedChanges';
