<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { chevronDown } from 'ionicons/icons'
import { ref, useId } from 'vue'
import { boardName } from '@/api/places'
import type { Place } from '@/api/scope'
import FormField from '../base/FormField.vue'
import CountryFlag from './CountryFlag.vue'
import PlacePickerModal from './PlacePickerModal.vue'

defineProps<{ label: string; placeholder: string; error?: string; cities?: boolean }>()
const place = defineModel<Place>({ required: true })

const isPicking = ref(false)
const nameId = useId()
</script>

<template>
  <FormField v-slot="{ control }" :label :error>
    <button
      v-bind="control"
      type="button"
      class="pressable"
      aria-haspopup="dialog"
      :aria-describedby="error ? control['aria-describedby'] : nameId"
      @click="isPicking = true"
    >
      <CountryFlag :code="place.countryCode" :size="22" />
      <span :id="nameId" class="name" :class="{ unset: !place.countryCode }">
        {{ place.countryCode ? boardName({ boardType: 'country', ...place }) : placeholder }}
      </span>
      <IonIcon :icon="chevronDown" aria-hidden="true" />
    </button>
    <PlacePickerModal v-model:open="isPicking" :selected="place" :cities @select="place = $event" />
  </FormField>
</template>

<style scoped lang="scss">
button {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: var(--input-padding);
  border-radius: inherit;
  outline: none;
  text-align: start;

  > ion-icon {
    color: var(--color-muted);
  }
}

.name {
  flex: 1;
  min-width: 0;
}

.unset {
  color: var(--color-muted);
}
</style>
