<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import AppPressable from './AppPressable.vue'

defineProps<{ icon: string; label: string }>()
</script>

<template>
  <AppPressable class="icon-button" :aria-label="label">
    <IonIcon :icon aria-hidden="true" />
    <slot />
  </AppPressable>
</template>

<style scoped lang="scss">
:where(.icon-button) {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: var(--target);
  height: var(--target);
  border-radius: 50%;
  color: var(--color-text);
  font-size: 24px;

  &:disabled {
    opacity: 0.4;
  }
}
</style>
