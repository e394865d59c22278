<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { closeCircle, searchOutline } from 'ionicons/icons'
import { useTemplateRef } from 'vue'
import { common } from '@/utils/i18n/messages/common'
import IconButton from './IconButton.vue'
import TextInput from './TextInput.vue'

defineProps<{ label: string; onEnter?: () => unknown }>()
const model = defineModel<string>({ required: true })
const input = useTemplateRef('input')

const focus = () => input.value?.focus()

function clear() {
  model.value = ''
  focus()
}

defineExpose({ focus, blur: () => input.value?.blur() })
</script>

<template>
  <div class="search-field">
    <IonIcon :icon="searchOutline" aria-hidden="true" />
    <TextInput
      ref="input"
      v-model="model"
      class="input"
      type="search"
      enterkeyhint="search"
      autocomplete="off"
      autocapitalize="off"
      :aria-label="label"
      :placeholder="label"
      :on-enter
    />
    <IconButton
      v-if="model"
      class="clear"
      :icon="closeCircle"
      :label="common('clear')"
      @click="clear"
    />
  </div>
</template>

<style scoped lang="scss">
.search-field {
  display: flex;
  gap: 8px;
  align-items: center;
  padding-inline-start: 12px;
  border-radius: var(--radius-control);
  background: var(--color-fill);

  &:focus-within {
    box-shadow: inset 0 0 0 1.5px var(--color-accent);
  }
}

.input {
  flex: 1;
}

ion-icon,
.clear {
  color: var(--color-muted);
  font-size: 20px;
}
</style>
