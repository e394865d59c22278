export interface SearchTables {
  /** Derived from `posts`, and so rebuilt instead of copied. Each dialect has one of the two keys. */
  searchIndex: {
    /** PostgreSQL. */
    postSeq: number
    /** SQLite: the post's `seq` negated, since FTS5 reads forwards much faster than backwards. */
    rowid: number
    tokens: string
  }
}
