<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { cloudOfflineOutline } from 'ionicons/icons'
import { common } from '@/utils/i18n/messages/common'
</script>

<template>
  <p class="detail" role="status">
    <IonIcon :icon="cloudOfflineOutline" aria-hidden="true" />
    {{ common('showingSaved') }}
  </p>
</template>

<style scoped lang="scss">
p {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 8px var(--gutter);
  background: var(--color-fill);
}
</style>
