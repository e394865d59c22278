import { computed, type Ref } from 'vue'
import type { City } from '#contract/schemas/places'
import {
  COUNTRIES,
  FEATURED_COUNTRIES,
  findCountry,
  useAllCities,
  type BundledCountry,
} from '@/api/places'
import { placeName } from '@/utils/format/names'
import { language } from '@/utils/i18n'
import { t } from '@/utils/i18n/messages/places'
import { placeFinder } from '@/utils/placeSearch'

const MAX_MATCHES = 60

interface CountryEntry {
  country: BundledCountry
  /** The cities that matched a search. */
  cities?: City[]
}

interface Section {
  title?: string
  entries: CountryEntry[]
}

const popularity = ({ countryCode }: City) =>
  findCountry(countryCode)?.featuredRank ?? COUNTRIES.length

/** A matching city shows under its country, wherever that country's own name ranks. */
function groupByCountry(matches: (BundledCountry | City)[]): CountryEntry[] {
  const entries = new Map<string, CountryEntry>()
  for (const match of matches) {
    const country = 'code' in match ? match : findCountry(match.countryCode)
    if (!country) continue
    const entry = entries.get(country.code) ?? { country }
    if (!('code' in match)) (entry.cities ??= []).push(match)
    entries.set(country.code, entry)
  }
  return [...entries.values()]
}

/** What the picker lists: the matches of a search, or else every country. */
export function usePlaceSections(
  query: Ref<string>,
  withCities: boolean,
  firstCode: string | null,
) {
  const isSearching = computed(() => query.value.trim() !== '')
  const allCities = useAllCities(() => withCities && isSearching.value)

  const others = computed(() => {
    const { compare } = new Intl.Collator(language.value)
    return COUNTRIES.filter(({ featuredRank }) => !featuredRank).sort((a, b) =>
      compare(placeName(a), placeName(b)),
    )
  })

  const find = computed(() => {
    const cities = withCities ? (allCities.data.value ?? []) : []
    const popularFirst = [...cities].sort((a, b) => popularity(a) - popularity(b))
    return placeFinder([...FEATURED_COUNTRIES, ...others.value, ...popularFirst])
  })

  const sections = computed<Section[]>(() => {
    if (isSearching.value) {
      return [{ entries: groupByCountry(find.value(query.value).slice(0, MAX_MATCHES)) }]
    }
    const isFirst = ({ code }: BundledCountry) => code === firstCode
    const section = (countries: BundledCountry[], title?: string) => ({
      title,
      entries: countries.map((country) => ({ country })),
    })
    return [
      section(COUNTRIES.filter(isFirst)),
      section(
        FEATURED_COUNTRIES.filter((country) => !isFirst(country)),
        t('popular'),
      ),
      section(
        others.value.filter((country) => !isFirst(country)),
        t('others'),
      ),
    ]
  })

  const hasNoMatch = computed(() => isSearching.value && !sections.value[0]?.entries.length)

  return { sections, isSearching, hasNoMatch, allCities }
}
