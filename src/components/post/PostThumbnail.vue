<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { imageOutline, play } from 'ionicons/icons'
import type { Media } from '#contract/schemas/media'
import { mediaUrl } from '@/api/mediaUrl'
import LazyImage from '../base/LazyImage.vue'

defineProps<{ media: Media }>()
</script>

<template>
  <span class="thumbnail">
    <LazyImage class="picture" :src="media.thumbUrl && mediaUrl(media.thumbUrl)">
      <IonIcon
        v-if="media.kind === 'image'"
        class="missing"
        :icon="imageOutline"
        aria-hidden="true"
      />
    </LazyImage>
    <IonIcon v-if="media.kind === 'video'" class="play" :icon="play" aria-hidden="true" />
  </span>
</template>

<style scoped lang="scss">
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;

  > * {
    grid-area: 1 / 1;
  }
}

.picture {
  border-radius: var(--radius-control);
  background: var(--color-fill);
  font-size: 76px;
}

.missing {
  color: var(--color-line-strong);
  font-size: 24px;
}

.play {
  padding: 7px;
  border-radius: 50%;
  background: rgb(0 0 0 / 55%);
  color: #fff;
  font-size: 14px;
}
</style>
