<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { imageOutline, play } from 'ionicons/icons'
import { computed, ref } from 'vue'
import type { Media } from '#contract/schemas/media'
import { mediaUrl } from '@/api/mediaUrl'

const { media } = defineProps<{ media: Media }>()

const source = computed(() => media.thumbUrl && mediaUrl(media.thumbUrl))
const failedSource = ref<string>()
</script>

<template>
  <span class="thumbnail">
    <img
      v-if="source && source !== failedSource"
      :src="source"
      alt=""
      loading="lazy"
      decoding="async"
      @error="failedSource = source"
    />
    <IonIcon v-else-if="media.kind === 'image'" :icon="imageOutline" aria-hidden="true" />
    <IonIcon v-if="media.kind === 'video'" class="play" :icon="play" aria-hidden="true" />
  </span>
</template>

<style scoped lang="scss">
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  width: 76px;
  height: 76px;
  border-radius: var(--radius-control);
  background: var(--color-fill);
  color: var(--color-line-strong);
  font-size: 24px;

  > * {
    grid-area: 1 / 1;
  }
}

img {
  width: 76px;
  height: 76px;
  object-fit: cover;
}

.play {
  padding: 7px;
  border-radius: 50%;
  background: rgb(0 0 0 / 55%);
  color: #fff;
  font-size: 14px;
}
</style>
