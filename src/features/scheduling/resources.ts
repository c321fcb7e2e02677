/** What a change to an entry, a payment or a package can affect. */
export const FINANCE_RESOURCES = [
  'finance-entries',
  'finance-reports',
  'finance-summary',
  'packages',
  'payments',
  'session-charges',
];

/** What a change to a session can affect. */
export const SESSION_RESOURCES = ['sessions', 'series', 'reminders', ...FINANCE_RESOURCES];
