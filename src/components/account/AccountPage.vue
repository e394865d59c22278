<script setup lang="ts">
import AppPage from '../base/AppPage.vue'

defineProps<{ title: string; headline?: string; lead?: string }>()
</script>

<template>
  <AppPage :title plain padded>
    <template v-if="$slots.start" #start><slot name="start" /></template>
    <div class="column stack">
      <div v-if="headline">
        <h2>{{ headline }}</h2>
        <p v-if="lead">{{ lead }}</p>
      </div>
      <slot />
    </div>
  </AppPage>
</template>

<style scoped lang="scss">
.column {
  --gap: 20px;

  max-width: 26rem;
  margin-inline: auto;
}

h2 {
  font-size: var(--text-heading);
}

p {
  margin-top: 4px;
  color: var(--color-muted);
  font-size: var(--text-label);
}
</style>
