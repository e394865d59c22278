export interface TextPart {
  text: string
  isLink: boolean
}

// Hangul may fill a path (/w/오사카), but straight after a letter, digit or bracket it is a particle.
const ADDRESS =
  /https?:\/\/[\p{L}\p{N}](?:(?!(?<=[a-z\d).,])\p{Script=Hangul})[^\s<>"“”‘’「」。、\p{C}\p{Extended_Pictographic}])*/giu

const SENTENCE_PUNCTUATION = ".,;:!?'~^…]"

/** Drops the punctuation that follows an address in a sentence, but not a bracket of its own. */
function withoutPunctuation(address: string): string {
  let strayBrackets = address.split(')').length - address.split('(').length
  for (let end = address.length; ; end--) {
    const last = address.charAt(end - 1)
    if (last === ')' && strayBrackets > 0) strayBrackets--
    else if (!SENTENCE_PUNCTUATION.includes(last)) return address.slice(0, end)
  }
}

/** Cuts plain text at its http(s) addresses. Joined again, the parts are the text. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = []
  let end = 0
  for (const match of text.matchAll(ADDRESS)) {
    const address = withoutPunctuation(match[0])
    parts.push(
      { text: text.slice(end, match.index), isLink: false },
      { text: address, isLink: true },
    )
    end = match.index + address.length
  }
  return [...parts, { text: text.slice(end), isLink: false }].filter((part) => part.text)
}
