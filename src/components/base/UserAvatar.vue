<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { person } from 'ionicons/icons'
import { ref } from 'vue'
import { mediaUrl } from '@/api/mediaUrl'

const { size = 32 } = defineProps<{ user: { avatarUrl: string | null } | null; size?: number }>()
const failedUrl = ref<string>()
</script>

<template>
  <span class="avatar" :style="{ fontSize: `${size}px` }">
    <img
      v-if="user?.avatarUrl && user.avatarUrl !== failedUrl"
      :src="mediaUrl(user.avatarUrl)"
      alt=""
      loading="lazy"
      @error="failedUrl = user.avatarUrl"
    />
    <IonIcon v-else :icon="person" aria-hidden="true" />
  </span>
</template>

<style scoped lang="scss">
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  width: 1em;
  height: 1em;
  border-radius: 50%;
  background: var(--color-fill);
  color: var(--color-line-strong);
}

img {
  width: 1em;
  height: 1em;
  object-fit: cover;
}

ion-icon {
  font-size: 0.52em;
}
</style>
