<script setup lang="ts">
defineProps<{ label: string }>()
</script>

<template>
  <div class="chip-row" role="group" :aria-label="label"><slot /></div>
</template>

<style scoped lang="scss">
.chip-row {
  display: flex;
  gap: 6px;
  overflow-x: auto;
  padding-inline: var(--gutter);
  scrollbar-width: none;

  // A mouse cannot swipe.
  @media (pointer: fine) {
    scrollbar-color: var(--color-line-strong) transparent;
    scrollbar-width: thin;
  }
}
</style>
