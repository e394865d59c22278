import { fold, withoutSpaces } from '#contract/search'

interface Run {
  text: string
  isMatch: boolean
}

const graphemes = new Intl.Segmenter()

/** Cuts text into runs, marking wherever its folded form holds one of the spellings. */
export function highlight(text: string, spellings: readonly string[]): Run[] {
  const chars = Array.from(graphemes.segment(text), ({ segment }) => segment)
  const foldedChars = chars.map((char) => withoutSpaces(fold(char)))
  const folded = foldedChars.join('')
  const charAt = foldedChars.flatMap((part, index) => Array<number>(part.length).fill(index))

  const isMarked = chars.map(() => false)
  for (const spelling of spellings.filter(Boolean)) {
    for (let at = folded.indexOf(spelling); at >= 0; at = folded.indexOf(spelling, at + 1)) {
      isMarked.fill(true, charAt[at], Number(charAt[at + spelling.length - 1]) + 1)
    }
  }

  const runs: Run[] = []
  for (const [index, char] of chars.entries()) {
    const isMatch = isMarked[index] === true
    const last = runs.at(-1)
    if (last?.isMatch === isMatch) last.text += char
    else runs.push({ text: char, isMatch })
  }
  return runs
}
