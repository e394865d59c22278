import { COUNTRIES } from '#content/places/countries'
import { fold } from '#contract/search'
import { listCities } from '#server/features/places/service'
import { MINUTE } from '#server/platform/clock'
import type { Platform } from '#server/platform/platform'
import { stemOf } from './endings'
import { spell, type Spelling, type Term } from './terms'

const MAX_WORDS_IN_A_NAME = 4
const RELOAD_AFTER = MINUTE

interface Place {
  countryCode: string
  names: Spelling[]
}

/** Knows that osaka is 오사카, and that 냐짱 is 나트랑. */
export class PlaceNames {
  /** Every name, one to a line. */
  readonly listing: string
  private readonly placesByName = new Map<string, Place[]>()
  private readonly spellingsByName = new Map<string, Spelling[]>()

  constructor(private readonly places: Place[]) {
    for (const place of places) {
      for (const { text } of place.names) {
        this.placesByName.set(text, [...(this.placesByName.get(text) ?? []), place])
      }
    }
    this.listing = [...this.placesByName.keys()].join('\n')
  }

  has(name: string): boolean {
    return this.placesByName.has(name)
  }

  /** The end of 하와이 is no particle. */
  stemOf(word: string): string {
    return this.has(word) ? word : stemOf(word)
  }

  countriesOf(name: string): string[] {
    return (this.placesByName.get(name) ?? []).map(({ countryCode }) => countryCode)
  }

  /** One term for each word, or for each run of words that names a place, such as `nha trang`. */
  toTerms(words: string[]): Term[] {
    if (words.length === 0) return []
    let count = Math.min(words.length, MAX_WORDS_IN_A_NAME)
    while (count > 1 && !this.has(words.slice(0, count).join(''))) count--
    return [this.toTerm(words.slice(0, count).join(' ')), ...this.toTerms(words.slice(count))]
  }

  toTerm(text: string): Term {
    const typed = spell(text)
    const isOther = ({ words }: Spelling) => words.join() !== typed.words.join()
    return [typed, ...this.spellingsOf(this.stemOf(typed.text)).filter(isOther)]
  }

  private spellingsOf(name: string): Spelling[] {
    const places = this.placesByName.get(name)
    if (!places) return []
    const spellings = this.spellingsByName.get(name) ?? this.spellOut(places)
    this.spellingsByName.set(name, spellings)
    return spellings
  }

  private spellOut(places: Place[]): Spelling[] {
    const spellings = places.flatMap(({ countryCode, names }) =>
      names.flatMap((name) => {
        const wholeOnly = /[a-z]/.test(name.text) || this.isPartOfForeignName(name, countryCode)
        // Da Nang is written Danang too.
        return [
          { ...name, wholeOnly },
          { ...spell(name.text), wholeOnly },
        ]
      }),
    )
    return [...new Map(spellings.map((spelling) => [spelling.words.join(), spelling])).values()]
  }

  /** As 타이, for Thailand, is of 타이베이. */
  private isPartOfForeignName({ text }: Spelling, countryCode: string): boolean {
    return this.places.some(
      (other) =>
        other.countryCode !== countryCode &&
        other.names.some((name) => name.text !== text && name.text.startsWith(text)),
    )
  }
}

/** People leave out a name's punctuation: Myanmar (Burma), Xi'an, St. Lucia, Trinidad & Tobago. */
function waysToWrite(name: string): string[] {
  const plain = name
    .replace(/ ?\(.*\)|[.,'’]/g, '')
    .replace(/ ?- ?/g, ' ')
    .replace('&', 'and')
  return plain === name || !fold(plain).trim() ? [name] : [name, plain]
}

const loaded = new WeakMap<Platform, { at: number; names: PlaceNames }>()

/** Operators add and rename cities, possibly in another process, so the names are read anew. */
export async function loadPlaceNames(platform: Platform): Promise<PlaceNames> {
  const now = platform.clock.now().getTime()
  const last = loaded.get(platform)
  if (last && now - last.at < RELOAD_AFTER) return last.names
  // Requests that arrive during the reload keep to the old names.
  if (last) last.at = now

  const countries = COUNTRIES.map((country) => ({ ...country, countryCode: country.code }))
  const names = new PlaceNames(
    [...countries, ...(await listCities(platform.db))].map((place) => ({
      countryCode: place.countryCode,
      names: [place.nameKo, place.nameEn, ...place.aliases].flatMap(waysToWrite).map(spell),
    })),
  )
  loaded.set(platform, { at: now, names })
  return names
}
