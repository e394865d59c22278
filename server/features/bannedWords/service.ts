import { comparisonKey } from '#contract/text'
import type { Db } from '#server/platform/database/database'
import { prepared } from '#server/platform/database/prepared'
import { Refusal } from '#server/platform/errors'

const allBannedWords = prepared((db) => db.selectFrom('bannedWords').select(['key', 'word']))

/** Takes the texts by field name, so that the refusal can point at the field. */
export async function refuseBannedWords(db: Db, texts: Record<string, string | undefined>) {
  const banned = await allBannedWords.all(db, {})
  if (banned.length === 0) return
  for (const [field, text = ''] of Object.entries(texts)) {
    const comparable = comparisonKey(text)
    const match = banned.find(({ key }) => comparable.includes(key))
    if (match) throw new Refusal('banned_word', { field, details: { word: match.word } })
  }
}
