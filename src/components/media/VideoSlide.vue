<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { useElementVisibility } from '@vueuse/core'
import { play } from 'ionicons/icons'
import { computed, ref, useTemplateRef, watch } from 'vue'
import type { Media } from '#contract/schemas/media'
import { mediaUrl } from '@/api/mediaUrl'
import { t } from '@/utils/i18n/messages/media'
import { formatDuration } from './labels'

const { video, isCurrent } = defineProps<{ video: Media; isCurrent: boolean }>()

const player = useTemplateRef('player')
const state = ref<'idle' | 'started' | 'failed'>('idle')
const duration = computed(() => formatDuration(video.durationSec ?? 0))

/** Within the tap itself, or iOS refuses to play with sound. */
function start() {
  if (!player.value) return
  state.value = 'started'
  player.value.src = mediaUrl(video.url)
  // It rejects when paused early too. A real failure arrives as an error event.
  player.value.play().catch(() => undefined)
}

// Ionic keeps a screen mounted under the next one, where the sound would go on.
const isOnScreen = useElementVisibility(player)
watch(
  () => isCurrent && isOnScreen.value,
  (isWatched) => isWatched || player.value?.pause(),
)
</script>

<template>
  <video
    ref="player"
    :poster="video.previewUrl ? mediaUrl(video.previewUrl) : undefined"
    :controls="state === 'started'"
    playsinline
    @error="state = 'failed'"
  />
  <button
    v-if="state !== 'started'"
    type="button"
    :aria-label="t('play', { duration })"
    @click="start"
  >
    <IonIcon :icon="play" aria-hidden="true" />
  </button>
  <span v-if="state === 'idle'" class="note" aria-hidden="true">{{ duration }}</span>
  <span v-else-if="state === 'failed'" class="note" role="alert">{{ t('videoFailed') }}</span>
</template>

<style scoped lang="scss">
@use 'overPhoto';

video,
button {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

video {
  background: #000;
}

ion-icon {
  @include overPhoto.shade;
  padding: 17px 15px 17px 19px;
  border-radius: 50%;
  font-size: 30px;

  button:active & {
    scale: 0.92;
  }
}

.note {
  @include overPhoto.label;
  bottom: 12px;
  left: 12px;
  margin-right: 12px;
  border-radius: var(--radius-control);
  white-space: normal;
}
</style>
