export interface ModerationTables {
  bannedWords: { key: string; word: string; createdAt: string }
}
