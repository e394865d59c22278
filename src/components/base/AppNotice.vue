<script setup lang="ts">
import { IonIcon } from '@ionic/vue'

defineProps<{ icon?: string; tone?: 'accent' | 'warning' | 'danger' }>()
</script>

<template>
  <div class="notice" :class="tone">
    <IonIcon v-if="icon" :icon aria-hidden="true" />
    <div class="text"><slot /></div>
  </div>
</template>

<style scoped lang="scss">
.notice {
  display: flex;
  gap: 8px;
  padding: 12px 14px;
  border-radius: var(--radius-control);
  background: var(--color-fill);
  color: var(--color-muted);
  font-size: var(--text-secondary);
}

ion-icon {
  height: 1.45em;
  width: 1.2em;
}

.text {
  flex: 1;
  min-width: 0;
}

@each $tone in accent, warning, danger {
  .#{$tone} {
    background: var(--color-#{$tone}-soft);
    color: var(--color-#{$tone});
  }
}
</style>
