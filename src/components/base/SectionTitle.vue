<script setup lang="ts">
defineProps<{ title: string }>()
</script>

<template>
  <div class="section-title">
    <h2>{{ title }}</h2>
    <slot />
  </div>
</template>

<style scoped lang="scss">
.section-title {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: var(--target);
}

h2 {
  padding-block: 8px;
  font-size: var(--text-title);
}
</style>
