<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { chevronDown } from 'ionicons/icons'
import { ref } from 'vue'
import { countryName } from '@/api/places'
import { t } from '@/utils/i18n/messages/guideEditing'
import FormField from '../base/FormField.vue'
import CountryFlag from '../place/CountryFlag.vue'
import PlacePickerModal from '../place/PlacePickerModal.vue'

defineProps<{ error?: string }>()
const countryCode = defineModel<string>({ required: true })
const isPicking = ref(false)
</script>

<template>
  <FormField v-slot="{ control }" :label="t('country')" :error="error && t('countryNeeded')">
    <button
      v-bind="control"
      type="button"
      class="pressable"
      role="combobox"
      aria-haspopup="dialog"
      :aria-expanded="isPicking"
      @click="isPicking = true"
    >
      <CountryFlag :code="countryCode || null" :size="22" />
      <span class="name">{{ countryCode ? countryName(countryCode) : t('chooseCountry') }}</span>
      <IonIcon :icon="chevronDown" aria-hidden="true" />
    </button>
    <PlacePickerModal
      v-model:open="isPicking"
      :selected="countryCode ? { countryCode, city: null } : null"
      @select="countryCode = $event.countryCode ?? ''"
    />
  </FormField>
</template>

<style scoped lang="scss">
button {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: var(--input-padding);
  border-radius: inherit;
  text-align: start;
}

.name {
  flex: 1;
}
</style>
