export type CarpoolTables = Record<never, never>;
