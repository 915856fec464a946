/** Keys of the PostgreSQL advisory locks that serialize work across instances. */
export const ADVISORY_LOCK_KEYS = { migration: 1, contentImport: 2 } as const;
