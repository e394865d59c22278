<script setup lang="ts">
const { tone = 'accent' } = defineProps<{ tone?: 'accent' | 'neutral' | 'warning' | 'danger' }>()
</script>

<template>
  <span class="badge" :class="tone"><slot /></span>
</template>

<style scoped lang="scss">
.badge {
  display: inline-block;
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--color-fill);
  color: var(--color-muted);
  font-size: var(--text-caption);
  font-weight: 700;
}

@each $tone in accent, warning, danger {
  .#{$tone} {
    background: var(--color-#{$tone}-soft);
    color: var(--color-#{$tone});
  }
}
</style>
