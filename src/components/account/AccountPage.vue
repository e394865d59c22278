<script setup lang="ts">
import AppPage from '../base/AppPage.vue'
import BackButton from '../base/BackButton.vue'

defineProps<{
  title: string
  headline?: string
  lead?: string
  /** Takes the place of going back in the history. */
  onBack?: () => unknown
}>()
</script>

<template>
  <AppPage :title plain padded>
    <template v-if="onBack" #start><BackButton @click="onBack" /></template>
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
