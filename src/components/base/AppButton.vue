<script setup lang="ts">
import { IonIcon, IonSpinner } from '@ionic/vue'
import type { RouteLocationRaw } from 'vue-router'
import AppPressable from './AppPressable.vue'

const {
  variant = 'primary',
  icon = undefined,
  to = undefined,
} = defineProps<{
  variant?: 'primary' | 'secondary' | 'outline' | 'text' | 'danger'
  icon?: string
  to?: RouteLocationRaw
  block?: boolean
  small?: boolean
  disabled?: boolean
  /** Shows a spinner and takes no more taps. */
  busy?: boolean
}>()
</script>

<template>
  <AppPressable
    class="button"
    :class="[variant, { block, small, dimmed: disabled }]"
    :to
    :disabled="disabled || busy"
    :aria-busy="busy || undefined"
  >
    <IonSpinner v-if="busy" name="crescent" aria-hidden="true" />
    <IonIcon v-else-if="icon" :icon aria-hidden="true" />
    <slot />
  </AppPressable>
</template>

<style scoped lang="scss">
.button {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-width: var(--target);
  min-height: 50px;
  padding: 8px 20px;
  border-radius: var(--radius-control);
  font-size: var(--text-body);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;

  &:focus-visible {
    outline-offset: 2px;
  }
}

ion-icon,
ion-spinner {
  width: 1.15em;
  height: 1.15em;
  color: inherit;
}

.block {
  display: flex;
  width: 100%;
}

.small {
  min-height: var(--target);
  padding-inline: 14px;
  font-size: var(--text-label);
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.secondary {
  background: var(--color-fill);
  color: var(--color-text);
}

.outline {
  border: 1px solid var(--color-line-strong);
  color: var(--color-text);
}

.text {
  padding-inline: 12px;
  color: var(--color-accent);
}

.danger {
  background: var(--color-danger);
  color: var(--color-on-danger);
}

.dimmed {
  opacity: 0.45;
}
</style>
