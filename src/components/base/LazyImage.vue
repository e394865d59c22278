<script setup lang="ts">
import { ref, watch } from 'vue'
import { isOnline } from '@/utils/device/network'

defineProps<{ src?: string | null }>()

const failedSrc = ref<string>()
watch(isOnline, (online) => online && (failedSrc.value = undefined))
</script>

<template>
  <span class="lazy-image">
    <img
      v-if="src && src !== failedSrc"
      :src
      alt=""
      loading="lazy"
      decoding="async"
      @error="failedSrc = src"
    />
    <slot v-else />
  </span>
</template>

<style scoped lang="scss">
// A square as wide as the font is large, which keeps its place whether or not the image loads.
.lazy-image {
  display: inline-grid;
  flex: none;
  place-items: center;
  overflow: hidden;
}

.lazy-image,
img {
  width: 1em;
  height: 1em;
  object-fit: cover;
}
</style>
