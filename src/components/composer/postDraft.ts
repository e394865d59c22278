import { checkHashtags, cleanHashtags, parseHashtags } from '#contract/hashtags'
import { TEXT_LIMITS } from '#contract/limits'
import type { NewPost, Post } from '#contract/schemas/posts'
import { checkText, cleanLine, cleanText, type Problem } from '#contract/text'
import { newIdempotencyKey } from '@/api/idempotency'
import { currentScope, type Place } from '@/api/scope'

/** A country's board and its cities' are one choice in the form; the place tells them apart. */
export type BoardChoice = 'place' | 'free' | 'inquiry'

export interface PostDraft {
  board: BoardChoice
  place: Place
  title: string
  body: string
  hashtags: string[]
  /** Still in the hashtag field. It counts without an Enter. */
  typedHashtag: string
  media: Post['media']
  idempotencyKey: string
}

export type DraftField = 'board' | 'title' | 'body' | 'media' | 'hashtags'

export function blankDraft(board: BoardChoice, title = ''): PostDraft {
  return {
    board,
    place: currentScope.value,
    title,
    body: '',
    hashtags: [],
    typedHashtag: '',
    media: [],
    idempotencyKey: newIdempotencyKey(),
  }
}

export function draftOf({ boardType, countryCode, city, title, body, hashtags, media }: Post) {
  const board = boardType === 'free' || boardType === 'inquiry' ? boardType : 'place'
  return {
    ...blankDraft(board, title),
    place: { countryCode, city },
    body,
    hashtags: [...hashtags],
    media: [...media],
  } satisfies PostDraft
}

export function allHashtags(hashtags: string[], typed: string): string[] {
  return cleanHashtags([...hashtags, ...parseHashtags(typed)])
}

function boardOf({ board, place: { countryCode, city } }: PostDraft) {
  if (board !== 'place') return { boardType: board }
  return {
    boardType: city ? ('city' as const) : ('country' as const),
    countryCode,
    cityId: city?.id,
  }
}

export function contentOf(draft: PostDraft) {
  return {
    title: cleanLine(draft.title),
    body: cleanText(draft.body),
    hashtags: allHashtags(draft.hashtags, draft.typedHashtag),
    mediaIds: draft.media.map(({ id }) => id),
  }
}

export function toNewPost(draft: PostDraft): NewPost {
  return { ...boardOf(draft), ...contentOf(draft) }
}

export function checkDraft(draft: PostDraft): Partial<Record<DraftField, Problem>> {
  const { title, body, hashtags } = contentOf(draft)
  const lacksPlace = draft.board === 'place' && !draft.place.countryCode
  return {
    board: lacksPlace ? { code: 'unknown_place' } : undefined,
    title: checkText(title, TEXT_LIMITS.title),
    body: checkText(body, TEXT_LIMITS.body),
    hashtags: checkHashtags(hashtags),
  }
}

const FIELD_OF_INPUT: Record<string, DraftField> = {
  boardType: 'board',
  countryCode: 'board',
  cityId: 'board',
  title: 'title',
  body: 'body',
  mediaIds: 'media',
  hashtags: 'hashtags',
}

/** The form's field for an input that the server names, such as `hashtags.2`. */
export function fieldOf(input = ''): DraftField | undefined {
  return FIELD_OF_INPUT[input.replace(/\W.*/, '')]
}
