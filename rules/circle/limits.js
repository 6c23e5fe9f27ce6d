export const MAX_REQUESTS_PER_DAY = 20;
export const MAX_CONNECTIONS = 50;
export const REQUEST_LIFETIME_DAYS = 30;
export const ALERT_REPEAT_INTERVAL_MS = 60_000;
