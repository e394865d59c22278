<script setup lang="ts">
import { countryName } from '@/api/places'
import { t } from '@/utils/i18n/messages/search'
import AppChip from '../base/AppChip.vue'
import ChipRow from '../base/ChipRow.vue'
import CountryFlag from '../place/CountryFlag.vue'

defineProps<{ countryCode: string }>()
const isNarrowed = defineModel<boolean>({ required: true })
</script>

<template>
  <ChipRow :label="t('scope')">
    <AppChip :selected="!isNarrowed" @click="isNarrowed = false">{{ countryName(null) }}</AppChip>
    <AppChip :selected="isNarrowed" @click="isNarrowed = true">
      <CountryFlag :code="countryCode" :size="18" />
      {{ countryName(countryCode) }}
    </AppChip>
  </ChipRow>
</template>
