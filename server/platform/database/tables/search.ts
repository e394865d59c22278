export type SearchTables = object
