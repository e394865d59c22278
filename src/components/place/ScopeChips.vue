<script setup lang="ts">
import { computed, nextTick, useTemplateRef, watch } from 'vue'
import { FEATURED_COUNTRIES, useCities } from '@/api/places'
import { currentScope, scopeName, setScope, type Place } from '@/api/scope'
import { t } from '@/utils/i18n/messages/boards'
import AppChip from '../base/AppChip.vue'
import ChipRow from '../base/ChipRow.vue'
import { onPageReturn } from '../base/pageContext'

const COUNTRIES_OFFERED = 10

const countryCode = computed(() => currentScope.value.countryCode)
const { data: cities } = useCities(countryCode)

/** One step narrower than the scope: popular countries under All, and cities under a country. */
const places = computed<Place[]>(() => {
  const { countryCode, city } = currentScope.value
  if (countryCode)
    return (cities.value ?? (city ? [city] : [])).map((city) => ({ countryCode, city }))
  return FEATURED_COUNTRIES.slice(0, COUNTRIES_OFFERED).map(({ code }) => ({
    countryCode: code,
    city: null,
  }))
})

const row = useTemplateRef<{ $el: HTMLElement }>('row')

async function revealSelected() {
  await nextTick()
  const element = row.value?.$el
  const chip = element?.querySelector<HTMLElement>('[aria-pressed="true"]')
  if (element && chip)
    element.scrollLeft = chip.offsetLeft - (element.clientWidth - chip.offsetWidth) / 2
}

watch(places, revealSelected, { immediate: true })
onPageReturn(() => requestAnimationFrame(() => void revealSelected()))
</script>

<template>
  <ChipRow ref="row" class="scope-chips" :label="t(countryCode ? 'cities' : 'countries')">
    <AppChip :selected="!currentScope.city" @click="setScope({ countryCode, city: null })">
      {{ t('everywhere') }}
    </AppChip>
    <AppChip
      v-for="place in places"
      :key="place.city?.id ?? String(place.countryCode)"
      :selected="place.city !== null && place.city.id === currentScope.city?.id"
      @click="setScope(place)"
    >
      {{ scopeName(place) }}
    </AppChip>
  </ChipRow>
</template>

<style scoped lang="scss">
.scope-chips {
  position: relative;
}
</style>
