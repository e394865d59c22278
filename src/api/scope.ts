import { shallowReadonly, shallowRef } from 'vue'
import type { CityName } from '#contract/schemas/places'
import { preferences } from '@/utils/device/preferences'
import { placeName } from '@/utils/format/names'
import { countryName, findCountry } from './places'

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

export function scopeName({ countryCode, city }: Place): string {
  return city ? placeName(city) : countryName(countryCode)
}

export function scopeBoard({ countryCode, city }: Place) {
  return { scope: countryCode ?? 'all', cityId: city?.id }
}
