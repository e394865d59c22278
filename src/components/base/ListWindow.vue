<script setup lang="ts">
import { useIntersectionObserver } from '@vueuse/core'
import { ref, useTemplateRef } from 'vue'
import { usePageScroller } from './pageContext'

const block = useTemplateRef('block')
const heightWhileAway = ref<number>()

// Rows far from the screen give way to an empty box, so a long list costs what a short one does.
useIntersectionObserver(
  block,
  (entries) => {
    const entry = entries.at(-1)
    // A screen that is covered by another reports no size, and must keep its rows for the way back.
    if (!entry?.boundingClientRect.width) return
    heightWhileAway.value = entry.isIntersecting ? undefined : entry.boundingClientRect.height
  },
  { root: usePageScroller(), rootMargin: '3000px 0px' },
)
</script>

<template>
  <div ref="block" :style="{ height: heightWhileAway && `${heightWhileAway}px` }">
    <slot v-if="!heightWhileAway" />
  </div>
</template>
