<script setup lang="ts">
// Taken from Ionic's core, as the overlays are, to stay out of the first download.
import { defineCustomElement as defineContent } from '@ionic/core/components/ion-refresher-content.js'
import { defineCustomElement as defineRefresher } from '@ionic/core/components/ion-refresher.js'
import type { RefresherCustomEvent } from '@ionic/vue'

const { refresh } = defineProps<{ refresh: () => Promise<unknown> }>()

defineRefresher()
defineContent()

async function ionRefresh(event: RefresherCustomEvent) {
  await refresh()
  event.detail.complete()
}
</script>

<template>
  <ion-refresher slot="fixed" v-on="{ ionRefresh }"><ion-refresher-content /></ion-refresher>
</template>
