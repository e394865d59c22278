<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { checkmark } from 'ionicons/icons'
import { countryName } from '@/api/places'
import CountryFlag from './CountryFlag.vue'

defineProps<{ code: string | null; selected: boolean }>()
</script>

<template>
  <button type="button" class="option pressable" :aria-pressed="selected">
    <CountryFlag :code :size="28" />
    <span class="name">{{ countryName(code) }}</span>
    <IonIcon v-if="selected" :icon="checkmark" aria-hidden="true" />
  </button>
</template>

<style scoped lang="scss">
.option {
  display: flex;
  gap: 14px;
  align-items: center;
  width: 100%;
  min-height: 52px;
  padding: 6px var(--gutter);
  text-align: start;

  &[aria-pressed='true'] {
    color: var(--color-accent);
    font-weight: 700;
  }
}

.name {
  flex: 1;
}

ion-icon {
  font-size: 22px;
}
</style>
