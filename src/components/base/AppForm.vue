<script setup lang="ts">
import { alertCircleOutline } from 'ionicons/icons'
import { nextTick, useTemplateRef } from 'vue'
import AppButton from './AppButton.vue'
import AppNotice from './AppNotice.vue'
import type { Submission } from './useForm'

const { form } = defineProps<{ form: Submission; action: string; destructive?: boolean }>()
const element = useTemplateRef('element')

async function submit() {
  await form.submit()
  await nextTick()
  element.value?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus()
}
</script>

<template>
  <form ref="element" class="stack" novalidate @submit.prevent="submit">
    <slot />
    <AppNotice v-if="form.failure" tone="danger" :icon="alertCircleOutline" role="alert">
      {{ form.failure }}
    </AppNotice>
    <AppButton
      type="submit"
      block
      :variant="destructive ? 'danger' : 'primary'"
      :busy="form.isBusy"
    >
      {{ action }}
    </AppButton>
  </form>
</template>

<style scoped lang="scss">
form {
  --gap: 16px;
}
</style>
