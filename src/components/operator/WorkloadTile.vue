<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { RouterLink } from 'vue-router'
import { routeTo, type RouteName } from '@/utils/routes'

defineProps<{ to: RouteName; icon: string; label: string; count?: number; note: string }>()
</script>

<template>
  <RouterLink class="tile card pressable" :to="routeTo(to)">
    <span class="label"><IonIcon :icon aria-hidden="true" />{{ label }}</span>
    <strong :class="{ waiting: count }">{{ count?.toLocaleString() ?? '–' }}</strong>
    <span class="detail">{{ note }}</span>
  </RouterLink>
</template>

<style scoped lang="scss">
.tile {
  display: flex;
  flex: 1 1 8rem;
  flex-direction: column;
  padding: var(--gutter);
  color: var(--color-text);
}

.label {
  display: flex;
  gap: 6px;
  align-items: center;
  font-weight: 600;
}

ion-icon {
  color: var(--color-muted);
  font-size: 1.15em;
}

strong {
  margin-top: 6px;
  color: var(--color-muted);
  font-size: 2rem;
  line-height: 1.2;
}

.waiting {
  color: var(--color-accent);
}

.detail {
  min-height: 1lh;
}
</style>
