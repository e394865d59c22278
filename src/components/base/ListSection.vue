<script setup lang="ts">
import SectionTitle from './SectionTitle.vue'

defineProps<{ title?: string; note?: string }>()
</script>

<template>
  <section>
    <SectionTitle v-if="title" :title><slot name="action" /></SectionTitle>
    <div class="card rows"><slot /></div>
    <p v-if="note" class="detail">{{ note }}</p>
  </section>
</template>

<style scoped lang="scss">
.rows > :deep(* + *) {
  border-top: var(--hairline);
}

p {
  padding: 8px 4px 0;
}
</style>
