export type MapTables = Record<never, never>;
