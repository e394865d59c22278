<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { chevronForward } from 'ionicons/icons'
import type { RouteLocationRaw } from 'vue-router'
import AppPressable from './AppPressable.vue'

defineProps<{
  label: string
  hint?: string
  value?: string
  icon?: string
  danger?: boolean
  /** With any of these three the whole row is pressable. */
  to?: RouteLocationRaw
  href?: string
  onClick?: () => unknown
}>()
</script>

<template>
  <component
    :is="to || href || onClick ? AppPressable : 'div'"
    class="list-row"
    :class="{ danger }"
    :to
    :href
    @click="onClick"
  >
    <slot name="start"><IonIcon v-if="icon" class="icon" :icon aria-hidden="true" /></slot>
    <span class="words">
      <span class="text">
        <span class="label">{{ label }}</span>
        <span v-if="hint" class="detail">{{ hint }}</span>
      </span>
      <span v-if="value" class="value">{{ value }}</span>
    </span>
    <slot name="end">
      <IonIcon
        v-if="to || href || value"
        class="chevron"
        :icon="chevronForward"
        aria-hidden="true"
      />
    </slot>
  </component>
</template>

<style scoped lang="scss">
.list-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: center;
  justify-content: flex-end;
  width: 100%;
  min-height: 54px;
  padding: 5px var(--gutter);
  color: var(--color-text);
  text-align: start;
}

// With large text the value, or a button at the end, moves under the label.
.words {
  display: flex;
  flex: 1 1 min(6rem, 55vw);
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: center;
  justify-content: space-between;
  min-width: 0;
  padding-block: 6px;
}

.text {
  display: flex;
  flex-direction: column;
}

.label {
  font-weight: 500;
}

.icon {
  color: var(--color-muted);
  font-size: 22px;
}

.value {
  color: var(--color-muted);
  font-size: var(--text-label);
}

.chevron {
  margin-inline-start: -6px;
  color: var(--color-line-strong);
  font-size: 18px;
}

.danger,
.danger .icon {
  color: var(--color-danger);
}
</style>
