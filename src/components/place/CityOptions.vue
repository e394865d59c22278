<script setup lang="ts">
import { useTemplateRef, watch } from 'vue'
import type { CityName } from '#contract/schemas/places'
import { countryName, useCities } from '@/api/places'
import type { Place } from '@/api/scope'
import { placeName } from '@/utils/format/names'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/places'
import AppButton from '../base/AppButton.vue'
import AppChip from '../base/AppChip.vue'

const { countryCode, matches = undefined } = defineProps<{
  countryCode: string
  selected: Place
  /** Shown instead of all the country's cities. */
  matches?: CityName[]
}>()
defineEmits<{ choose: [city: CityName | null] }>()

const { data: cities, error, refetch } = useCities(() => (matches ? null : countryCode))

const group = useTemplateRef('group')
watch(
  [group, cities],
  () => {
    if (!matches) group.value?.parentElement?.scrollIntoView({ block: 'nearest' })
  },
  { flush: 'post' },
)
</script>

<template>
  <div
    ref="group"
    class="cities"
    role="group"
    :aria-label="t('citiesOf', { country: countryName(countryCode) })"
  >
    <AppChip v-if="!matches" :selected="!selected.city" @click="$emit('choose', null)">
      {{ t('allOf', { country: countryName(countryCode) }) }}
    </AppChip>
    <AppChip
      v-for="city in matches ?? cities"
      :key="city.id"
      :selected="city.id === selected.city?.id"
      @click="$emit('choose', city)"
    >
      {{ placeName(city) }}
    </AppChip>
    <p v-if="error && !cities" class="detail">
      {{ t('citiesUnavailable') }}
      <AppButton variant="text" small @click="refetch()">{{ common('retry') }}</AppButton>
    </p>
  </div>
</template>

<style scoped lang="scss">
.cities {
  display: flex;
  flex-wrap: wrap;
  column-gap: 6px;
  padding: 0 var(--gutter) 8px 58px;
}
</style>
