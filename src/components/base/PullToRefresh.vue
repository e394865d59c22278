<script setup lang="ts">
import { IonRefresher, IonRefresherContent, type RefresherCustomEvent } from '@ionic/vue'

const { refresh } = defineProps<{ refresh: () => Promise<unknown> }>()

async function onRefresh(event: RefresherCustomEvent) {
  await refresh()
  event.detail.complete()
}
</script>

<template>
  <IonRefresher slot="fixed" @ion-refresh="onRefresh"><IonRefresherContent /></IonRefresher>
</template>
