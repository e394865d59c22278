const PARTICLES =
  '에서는 에서도 에서의 으로는 까지는 이라도 에서 에게 한테 까지 부터 으로 이랑 하고 보다 처럼 이나 ' +
  '에는 에도 은 는 이 가 을 를 에 의 도 만 로 와 과 랑'

/** Endings that turn a noun into a verb or a question: 분실했어요, 환전하는, 무료인가요. */
const VERB_ENDINGS =
  '했습니다 했는데요 했는데 했어요 하나요 할까요 하려면 합니다 되나요 됐어요 될까요 인가요 일까요 ' +
  '입니다 이에요 해요 하는 하기 하면 할'

/** The last is a letter on its way to becoming a syllable, as in 오사ㅋ. */
const ENDING = new RegExp(`(?:${`${VERB_ENDINGS} ${PARTICLES}`.replaceAll(' ', '|')}|[ㄱ-ㅣ])$`)

const EDGE_PUNCTUATION = /^\p{P}+|[\p{P}~]+$/gu

export function withoutEnding(word: string): string {
  return word.replace(ENDING, '') || word
}

/**
 * The word without punctuation around it and without one ending. Two syllables stay as they are,
 * since 짐을 is 짐 but 휴가 is not 휴.
 */
export function stemOf(word: string): string {
  const bare = word.replace(EDGE_PUNCTUATION, '') || word
  return bare.length > 2 ? withoutEnding(bare) : bare
}
