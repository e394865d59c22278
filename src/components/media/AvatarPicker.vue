<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { camera } from 'ionicons/icons'
import { shallowRef } from 'vue'
import { hasCode } from '@/api/errors'
import { changeProfile } from '@/api/me'
import { currentUser } from '@/api/session'
import { pickPhotos } from '@/utils/device/pickers'
import { t } from '@/utils/i18n/messages/media'
import { showActions, showError, showToast } from '../base/feedback'
import UserAvatar from '../base/UserAvatar.vue'
import { attachFile, type Attachment } from './attachment'
import { failureMessage, remedyFor } from './failures'
import ProgressRing from './ProgressRing.vue'

const pending = shallowRef<Attachment>()

async function choose() {
  try {
    const [file] = await pickPhotos(1)
    if (!file) return
    const photo = (pending.value = attachFile('image', file))
    await photo.start?.()
    if (!photo.media) throw photo.error
    await changeProfile({ avatarMediaId: photo.media.id })
  } catch (error) {
    if (!hasCode(error, 'account_changed')) await showToast(failureMessage(error), remedyFor(error))
  } finally {
    pending.value?.cancel?.()
    pending.value = undefined
  }
}

function offerActions() {
  if (!currentUser.value?.avatarUrl) return choose()
  const remove = () => changeProfile({ avatarMediaId: null }).catch(showError)
  return showActions([
    { label: t('choosePhoto'), run: choose },
    { label: t('removeAvatar'), destructive: true, run: remove },
  ])
}
</script>

<template>
  <div class="avatar-picker">
    <button
      type="button"
      :aria-label="t('changeAvatar')"
      :disabled="!!pending"
      @click="offerActions"
    >
      <UserAvatar :user="currentUser" :size="96" />
      <IonIcon class="camera" :icon="camera" aria-hidden="true" />
    </button>
    <span v-if="pending" class="status">
      <ProgressRing :label="t('uploading')" :progress="pending.progress" />
    </span>
  </div>
</template>

<style scoped lang="scss">
@use 'overPhoto';

.avatar-picker {
  position: relative;
  width: fit-content;
  margin-inline: auto;
}

button {
  display: flex;
  border-radius: 50%;

  &:active {
    opacity: 0.7;
  }

  &:focus-visible {
    outline-offset: 2px;
  }
}

.camera {
  position: absolute;
  z-index: 1;
  right: -2px;
  bottom: -2px;
  padding: 6px;
  border: 3px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: 16px;
}

.status {
  @include overPhoto.shade;
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: 50%;
}
</style>
