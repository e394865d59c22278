<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { earth } from 'ionicons/icons'
import LazyImage from '../base/LazyImage.vue'

const FLAGS = import.meta.env.DEV ? '/node_modules/flag-icons/flags/1x1' : '/flags'

const { size = 26 } = defineProps<{ code: string | null; size?: number }>()
</script>

<template>
  <LazyImage
    class="flag"
    :style="{ fontSize: `${size}px` }"
    :src="code && `${FLAGS}/${code.toLowerCase()}.svg`"
  >
    <IonIcon :icon="earth" aria-hidden="true" />
  </LazyImage>
</template>

<style scoped lang="scss">
.flag {
  border-radius: 50%;
  box-shadow: 0 0 0 1px var(--color-line);
  color: var(--color-accent);
}

ion-icon {
  scale: 1.22;
}
</style>
