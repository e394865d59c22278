<script setup lang="ts">
import { IonHeader } from '@ionic/vue'

defineProps<{ title?: string; large?: boolean }>()
</script>

<template>
  <IonHeader class="ion-no-border">
    <div class="header">
      <div class="bar" :class="{ large, custom: $slots.title }">
        <div v-if="!large" class="side"><slot name="start" /></div>
        <div class="title">
          <h1 v-if="title" :class="$slots.title ? 'visually-hidden' : 'clamp'">{{ title }}</h1>
          <slot name="title" />
        </div>
        <div class="side end"><slot name="actions" /></div>
      </div>
      <slot />
    </div>
  </IonHeader>
</template>

<style scoped lang="scss">
.header {
  display: flow-root;
  padding: var(--ion-safe-area-top, 0) var(--ion-safe-area-right, 0) 0 var(--ion-safe-area-left, 0);
  background: var(--color-surface);
}

.bar {
  display: flex;
  align-items: center;
  min-height: 56px;
  padding-inline: 4px;
}

.side {
  display: flex;
  flex: 1 0 0;
  align-items: center;
  min-width: max-content;
}

.end {
  // Like the title, an action stops growing before the bar runs out of room.
  --text-label: min(0.9375rem, 5vw);

  justify-content: flex-end;
}

.title {
  min-width: 0;
  padding-inline: 4px;
}

h1 {
  font-size: min(var(--text-title), 6vw);
}

.large,
.custom {
  .title {
    flex: 1;
  }

  .side {
    flex: none;
  }
}

.large {
  .title {
    padding-inline-start: 12px;
  }

  h1 {
    font-size: min(var(--text-heading), 7vw);
  }
}
</style>
