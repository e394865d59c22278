<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { imageOutline } from 'ionicons/icons'
import { computed, ref, watch, watchEffect } from 'vue'
import type { Media } from '#contract/schemas/media'
import { mediaUrl } from '@/api/mediaUrl'
import { isOnline } from '@/utils/device/network'
import { t } from '@/utils/i18n/messages/media'

const { photo, inFull } = defineProps<{
  photo: Media
  name: string
  /** Fetches every pixel, and shows the lighter copy until they have come. */
  inFull?: boolean
}>()

const fullSource = ref<string>()
const source = computed(() => fullSource.value ?? mediaUrl(photo.previewUrl ?? photo.url))
const hasFailed = ref(false)

watch([source, isOnline], () => (hasFailed.value = false))
watchEffect(() => {
  if (!inFull || fullSource.value) return
  const url = mediaUrl(photo.url)
  Object.assign(new Image(), { src: url, onload: () => (fullSource.value = url) })
})
</script>

<template>
  <span v-if="hasFailed" class="missing">
    <IonIcon :icon="imageOutline" aria-hidden="true" />
    {{ t('photoFailed') }}
  </span>
  <img v-else :src="source" :alt="name" draggable="false" @error="hasFailed = true" />
</template>

<style scoped lang="scss">
img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.missing {
  display: grid;
  gap: 6px;
  justify-items: center;
  font-size: var(--text-secondary);
}

ion-icon {
  font-size: 32px;
}
</style>
