<script setup lang="ts">
import { t } from '@/utils/i18n/messages/places'
import SearchField from '../base/SearchField.vue'

defineProps<{ cities?: boolean }>()
const query = defineModel<string>({ required: true })
</script>

<template>
  <SearchField
    v-model="query"
    class="field"
    :label="t(cities ? 'searchPlaces' : 'searchCountries')"
  />
</template>

<style scoped lang="scss">
.field {
  margin: 0 var(--gutter) 8px;
}
</style>
