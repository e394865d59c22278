<script setup lang="ts">
import { highlight } from './highlight'

defineProps<{ text: string; spellings: readonly string[] }>()
</script>

<template>
  <template v-for="(run, index) in highlight(text, spellings)" :key="index">
    <mark v-if="run.isMatch">{{ run.text }}</mark>
    <template v-else>{{ run.text }}</template>
  </template>
</template>

<style scoped lang="scss">
mark {
  border-radius: 3px;
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font-weight: 700;
}
</style>
