import { MAX_HASHTAGS, TEXT_LIMITS } from './limits'
import { checkText, type Problem } from './text'

export function cleanHashtag(raw: string): string {
  return raw
    .replace(/[#＃\s]/g, '')
    .toLowerCase()
    .normalize('NFC')
}

export function cleanHashtags(raw: readonly string[]): string[] {
  return [...new Set(raw.map(cleanHashtag).filter(Boolean))]
}

/** Reads the hashtag field, where spaces, commas and hash signs all end a tag. */
export function parseHashtags(typed: string): string[] {
  return cleanHashtags(typed.split(/[#＃,，\s]+/))
}

export function checkHashtags(hashtags: readonly string[]): Problem | undefined {
  if (hashtags.length > MAX_HASHTAGS) {
    return { code: 'too_many_hashtags', details: { max: MAX_HASHTAGS } }
  }
  return hashtags.map((tag) => checkText(tag, TEXT_LIMITS.hashtag)).find(Boolean)
}
