import { shallowReadonly, shallowRef, watch } from 'vue'
import type { CityName } from '#contract/schemas/places'
import { preferences } from '@/utils/device/preferences'
import { placeName } from '@/utils/format/names'
import { countryName, findCountry, useCities } from './places'

/** All countries (no code), a country, or one of its cities. */
export interface Place {
  countryCode: string | null
  city: CityName | null
}

const KEY = 'scope'

const scope = shallowRef<Place>({ countryCode: null, city: null })

/** The place whose posts, articles and benefits are shown. */
export const currentScope = shallowReadonly(scope)

export async function restoreScope(): Promise<void> {
  const { countryCode, city } = (await preferences.get<Partial<Place>>(KEY)) ?? {}
  if (countryCode && findCountry(countryCode)) scope.value = { countryCode, city: city ?? null }
}

export function setScope(place: Place): void {
  scope.value = place
  void Promise.allSettled([preferences.set(KEY, place)])
}

/** The scope holds its city's name, to show it offline; an operator may since have renamed it. */
export function followCityName(): void {
  const { data: cities } = useCities(() => (scope.value.city ? scope.value.countryCode : null))
  watch(cities, () => {
    const city = cities.value?.find(({ id }) => id === scope.value.city?.id)
    if (city) setScope({ countryCode: city.countryCode, city })
  })
}

export function scopeName({ countryCode, city }: Place): string {
  return city ? placeName(city) : countryName(countryCode)
}

export function scopeBoard({ countryCode, city }: Place) {
  return { scope: countryCode ?? 'all', cityId: city?.id }
}
