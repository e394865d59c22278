<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { earth } from 'ionicons/icons'
import { ref } from 'vue'

const FLAGS = import.meta.env.DEV ? '/node_modules/flag-icons/flags/1x1' : '/flags'

const { size = 26 } = defineProps<{ code: string | null; size?: number }>()
const failedCode = ref<string>()
</script>

<template>
  <span class="flag" :style="{ fontSize: `${size}px` }">
    <img
      v-if="code && code !== failedCode"
      :src="`${FLAGS}/${code.toLowerCase()}.svg`"
      alt=""
      loading="lazy"
      @error="failedCode = code"
    />
    <IonIcon v-else :icon="earth" aria-hidden="true" />
  </span>
</template>

<style scoped lang="scss">
.flag {
  display: inline-flex;
  flex: none;
  color: var(--color-accent);
}

img {
  width: 1em;
  height: 1em;
  border-radius: 50%;
  box-shadow: 0 0 0 1px var(--color-line);
}

ion-icon {
  scale: 1.15;
}
</style>
