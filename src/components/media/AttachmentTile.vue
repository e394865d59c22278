<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { alertCircle, close, imageOutline, videocamOutline } from 'ionicons/icons'
import { computed, ref } from 'vue'
import { mediaUrl } from '@/api/mediaUrl'
import { t } from '@/utils/i18n/messages/media'
import type { Attachment } from './attachment'
import { formatDuration } from './labels'
import ProgressRing from './ProgressRing.vue'

const { item } = defineProps<{ item: Attachment; name: string; isCover: boolean }>()
defineEmits<{ select: []; remove: [] }>()

const source = computed(
  () => item.localUrl ?? (item.media?.thumbUrl && mediaUrl(item.media.thumbUrl)),
)
const failedSource = ref<string>()
</script>

<template>
  <li class="tile" :class="item.stage">
    <button class="picture" type="button" :aria-label="name" @click="$emit('select')">
      <img
        v-if="source && source !== failedSource"
        :src="source"
        alt=""
        decoding="async"
        draggable="false"
        @error="failedSource = source"
      />
      <IonIcon
        v-else-if="item.stage === 'done'"
        :icon="item.kind === 'video' ? videocamOutline : imageOutline"
        aria-hidden="true"
      />
    </button>
    <span v-if="item.stage === 'failed'" class="status">
      <IonIcon :icon="alertCircle" aria-hidden="true" />
    </span>
    <span v-else-if="item.stage !== 'done'" class="status">
      <ProgressRing
        :label="`${name}: ${t(item.stage)}`"
        :progress="item.stage === 'queued' ? 0 : item.progress"
      />
      <span aria-hidden="true">{{ t(item.stage) }}</span>
    </span>
    <span v-else-if="item.media?.durationSec" class="label">
      {{ formatDuration(item.media.durationSec) }}
    </span>
    <span v-else-if="isCover" class="label">{{ t('cover') }}</span>
    <button
      class="remove"
      type="button"
      :aria-label="t('removeItem', { item: name })"
      @click="$emit('remove')"
    >
      <IonIcon :icon="close" aria-hidden="true" />
    </button>
  </li>
</template>

<style scoped lang="scss">
@use 'overPhoto';

.tile {
  position: relative;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
  user-select: none;
  -webkit-touch-callout: none;
}

.picture,
.status,
img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.picture {
  background: var(--color-fill);
  color: var(--color-line-strong);
  font-size: 24px;
}

img {
  object-fit: cover;
  pointer-events: none;
}

button:active {
  opacity: 0.7;
}

.status {
  @include overPhoto.shade;
  display: grid;
  gap: 2px;
  place-content: center;
  place-items: center;
  overflow: hidden;
  // The tile does not grow with the text.
  font-size: 12px;
  pointer-events: none;

  .failed & {
    border: 2px solid var(--color-danger);
    background: color-mix(in srgb, var(--color-danger-soft) 85%, transparent);
    color: var(--color-danger);
    font-size: 28px;
  }
}

.label {
  @include overPhoto.label;
  bottom: 5px;
  left: 5px;
  font-size: 12px;
}

.remove {
  position: absolute;
  z-index: 1;
  top: -14px;
  right: -14px;
  display: grid;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: 50%;

  ion-icon {
    padding: 3px;
    border: 2px solid var(--color-surface);
    border-radius: 50%;
    background: var(--color-text);
    color: var(--color-surface);
    font-size: 14px;
  }
}
</style>
