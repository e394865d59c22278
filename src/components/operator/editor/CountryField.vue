<script setup lang="ts">
import { t } from '@/utils/i18n/messages/guideEditing'
import PlaceField from '../../place/PlaceField.vue'

defineProps<{ error?: string }>()
const countryCode = defineModel<string>({ required: true })
</script>

<template>
  <PlaceField
    :model-value="{ countryCode: countryCode || null, city: null }"
    :label="t('country')"
    :placeholder="t('chooseCountry')"
    :error="error && t('countryNeeded')"
    @update:model-value="countryCode = $event.countryCode ?? ''"
  />
</template>
