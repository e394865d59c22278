<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { person } from 'ionicons/icons'
import { mediaUrl } from '@/api/mediaUrl'
import LazyImage from './LazyImage.vue'

const { size = 32 } = defineProps<{ user: { avatarUrl: string | null } | null; size?: number }>()
</script>

<template>
  <LazyImage
    class="avatar"
    :style="{ fontSize: `${size}px` }"
    :src="user?.avatarUrl && mediaUrl(user.avatarUrl)"
  >
    <IonIcon :icon="person" aria-hidden="true" />
  </LazyImage>
</template>

<style scoped lang="scss">
.avatar {
  border-radius: 50%;
  background: var(--color-fill);
  color: var(--color-line-strong);
}

ion-icon {
  font-size: 0.52em;
}
</style>
