<script setup lang="ts">
import { splitAtLinks } from '#contract/links'

defineProps<{ text: string }>()
</script>

<template>
  <p class="linked-text">
    <template v-for="(part, index) in splitAtLinks(text)" :key="index">
      <a v-if="part.isLink" :href="part.text" target="_blank" rel="noopener noreferrer ugc">{{
        part.text
      }}</a>
      <template v-else>{{ part.text }}</template>
    </template>
  </p>
</template>

<style scoped lang="scss">
.linked-text {
  line-height: 1.6;
  white-space: pre-wrap;
  user-select: text;
}

a {
  text-decoration: underline;
  text-underline-offset: 2px;
  word-break: break-all;

  &:active {
    background: var(--color-pressed);
  }
}
</style>
