<script setup lang="ts">
import { searchOutline } from 'ionicons/icons'
import { toRef } from 'vue'
import type { CityName } from '#contract/schemas/places'
import type { Place } from '@/api/scope'
import { t } from '@/utils/i18n/messages/places'
import EmptyState from '../base/EmptyState.vue'
import SkeletonRows from '../base/SkeletonRows.vue'
import CityOptions from './CityOptions.vue'
import CountryOption from './CountryOption.vue'
import { usePlaceSections } from './usePlaceSections'

const props = defineProps<{
  query: string
  selected: Place
  allCountries?: boolean
  cities?: boolean
}>()

/** A first tap on a country selects it and opens its cities; `done` follows a final choice. */
const emit = defineEmits<{ select: [place: Place]; done: [] }>()

const { sections, isSearching, hasNoMatch, allCities } = usePlaceSections(
  toRef(props, 'query'),
  props.cities,
  props.selected.countryCode,
)

const isSelected = (code: string | null) => props.selected.countryCode === code

function choose(countryCode: string | null, city: CityName | null = null) {
  emit('select', { countryCode, city })
  emit('done')
}

function tapCountry(countryCode: string) {
  if (props.cities && !isSelected(countryCode)) emit('select', { countryCode, city: null })
  else choose(countryCode)
}
</script>

<template>
  <div>
    <CountryOption
      v-if="allCountries && !isSearching"
      :code="null"
      :selected="isSelected(null)"
      @click="choose(null)"
    />
    <section v-for="{ title, entries } in sections" :key="title ?? ''">
      <h2 v-if="title" class="detail">{{ title }}</h2>
      <div v-for="{ country: { code }, cities: matches } in entries" :key="code">
        <CountryOption :code :selected="isSelected(code)" @click="tapCountry(code)" />
        <CityOptions
          v-if="matches || (cities && isSelected(code))"
          :country-code="code"
          :selected
          :matches
          @choose="choose(code, $event)"
        />
      </div>
    </section>
    <template v-if="hasNoMatch">
      <SkeletonRows v-if="allCities.isLoading.value" :rows="2" />
      <EmptyState
        v-else
        :icon="searchOutline"
        :title="t('noMatch')"
        :hint="t(allCities.isLoadingError.value ? 'citiesUnavailable' : 'noMatchHint')"
      />
    </template>
  </div>
</template>

<style scoped lang="scss">
h2 {
  margin-top: 8px;
  padding: 16px var(--gutter) 4px;
  border-top: var(--hairline);
  font-weight: 600;
}

section:first-child h2 {
  margin-top: 0;
  border-top: 0;
}
</style>
