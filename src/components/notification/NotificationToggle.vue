<script setup lang="ts">
import { notificationsOutline, phonePortraitOutline, settingsOutline } from 'ionicons/icons'
import { computed, ref } from 'vue'
import { changeProfile } from '@/api/me'
import { allowPush, pushStatus } from '@/api/push'
import { currentUser } from '@/api/session'
import { openAppSettings } from '@/utils/device/settings'
import { t } from '@/utils/i18n/messages/notifications'
import AppSwitch from '../base/AppSwitch.vue'
import { showError } from '../base/feedback'
import ListRow from '../base/ListRow.vue'

const beingSaved = ref<boolean>()
const isOn = computed(() => beingSaved.value ?? currentUser.value?.notifyComments ?? false)

async function change(wanted: boolean) {
  if (beingSaved.value !== undefined) return
  beingSaved.value = wanted
  try {
    await changeProfile({ notifyComments: wanted })
    if (wanted && pushStatus.value === 'prompt') void allowPush()
  } catch (error) {
    void showError(error)
  } finally {
    beingSaved.value = undefined
  }
}
</script>

<template>
  <ListRow
    :icon="notificationsOutline"
    :label="t('toggle')"
    :hint="pushStatus === 'denied' ? t('offInSettings') : undefined"
  >
    <template #end>
      <AppSwitch
        :aria-busy="beingSaved !== undefined"
        :model-value="isOn"
        :label="t('toggle')"
        @update:model-value="change"
      />
    </template>
  </ListRow>
  <ListRow
    v-if="isOn && pushStatus === 'denied'"
    :icon="settingsOutline"
    :label="t('openSettings')"
    @click="openAppSettings('notifications')"
  />
  <ListRow
    v-else-if="isOn && pushStatus === 'prompt'"
    :icon="phonePortraitOutline"
    :label="t('allowOnThisPhone')"
    @click="allowPush"
  />
</template>
