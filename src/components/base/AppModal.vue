<script setup lang="ts">
import { close } from 'ionicons/icons'
import { onBeforeUnmount, shallowRef, watch } from 'vue'
import { common } from '@/utils/i18n/messages/common'
import AppHeader from './AppHeader.vue'
import { loadOverlays } from './feedback'
import IconButton from './IconButton.vue'

const { title } = defineProps<{
  title: string
  /** No header or scrolling: the content fills the screen by itself. */
  bare?: boolean
}>()
const emit = defineEmits<{ presented: [] }>()
const isOpen = defineModel<boolean>('open', { required: true })

const host = shallowRef<HTMLElement>()
let modal: HTMLIonModalElement | undefined

async function present() {
  const { modalController } = await loadOverlays()
  const component = document.createElement('div')
  host.value = component
  const created = await modalController.create({
    component,
    htmlAttributes: { 'aria-label': title },
  })
  modal = created
  created.addEventListener('ionModalWillDismiss', () => (isOpen.value = false))
  created.addEventListener('ionModalDidDismiss', () => {
    if (host.value === component) host.value = undefined
  })
  await created.present()
  if (isOpen.value) emit('presented')
  else await created.dismiss()
}

watch(isOpen, (open) => (open ? present() : modal?.dismiss()), { immediate: true })
onBeforeUnmount(() => modal?.dismiss())
</script>

<template>
  <Teleport v-if="host" :to="host">
    <slot v-if="bare" />
    <template v-else>
      <AppHeader :title role="none">
        <template #start>
          <IconButton :icon="close" :label="common('close')" @click="isOpen = false" />
        </template>
        <template #actions><slot name="actions" /></template>
        <slot name="toolbar" />
      </AppHeader>
      <div class="modal-body"><slot /></div>
    </template>
  </Teleport>
</template>

<style scoped lang="scss">
.modal-body {
  flex: 1;
  overflow-y: auto;
  padding-bottom: var(--ion-safe-area-bottom, 0);
  background: var(--color-surface);
}
</style>
