<script setup lang="ts" generic="Value extends string">
import { IonIcon } from '@ionic/vue'
import { chevronDown } from 'ionicons/icons'
import FormField from './FormField.vue'

defineProps<{
  label: string
  hint?: string
  options: readonly Value[]
  nameOf: (option: Value) => string
}>()
const model = defineModel<Value>({ required: true })
</script>

<template>
  <FormField v-slot="{ control }" :label :hint>
    <select v-model="model" v-bind="control">
      <option v-for="option in options" :key="option" :value="option">{{ nameOf(option) }}</option>
    </select>
    <IonIcon :icon="chevronDown" aria-hidden="true" />
  </FormField>
</template>

<style scoped lang="scss">
select {
  padding: var(--input-padding);
  padding-inline-end: calc(1em + 24px);
  border-radius: inherit;
  outline: none;
  background: inherit;
  appearance: none;
}

// Drawn over the end of the control, which takes the tap.
ion-icon {
  margin-inline: calc(-1em - 14px) 14px;
  color: var(--color-muted);
  pointer-events: none;
}
</style>
