<script setup lang="ts">
import { computed, ref } from 'vue'
import type { Media } from '#contract/schemas/media'
import { t } from '@/utils/i18n/messages/media'
import MediaSlides from './MediaSlides.vue'
import MediaViewer from './MediaViewer.vue'

const TALLEST = 3 / 4
const WIDEST = 2

const { media } = defineProps<{ media: Media[] }>()

const index = ref(0)
const isFullScreen = ref(false)

// One frame for all slides, known from the list's row already, so the text below never moves.
const aspectRatio = computed(() => Math.min(Math.max(media[0]?.frameRatio ?? 1, TALLEST), WIDEST))
</script>

<template>
  <div class="carousel" role="group" :aria-label="t('title')" :style="{ aspectRatio }">
    <MediaSlides v-model:index="index" :media @open="isFullScreen = true" />
    <MediaViewer v-model:open="isFullScreen" v-model:index="index" :media />
  </div>
</template>

<style scoped lang="scss">
.carousel {
  position: relative;
  flex: none;
  width: 100%;
  max-height: 72vh;
  background: var(--color-fill);
  color: var(--color-muted);
}
</style>
