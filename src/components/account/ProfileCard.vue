<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { chevronForward } from 'ionicons/icons'
import type { User } from '#contract/schemas/accounts'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/my'
import { routeTo } from '@/utils/routes'
import AppBadge from '../base/AppBadge.vue'
import AppPressable from '../base/AppPressable.vue'
import UserAvatar from '../base/UserAvatar.vue'

defineProps<{ user: User }>()
</script>

<template>
  <AppPressable class="card profile" :to="routeTo('profile')">
    <UserAvatar :user :size="56" />
    <span class="text">
      <span class="name">
        {{ user.nickname }}
        <AppBadge v-if="user.role === 'operator'">{{ common('operator') }}</AppBadge>
      </span>
      <span class="detail">{{ t('editProfile') }}</span>
    </span>
    <IonIcon :icon="chevronForward" aria-hidden="true" />
  </AppPressable>
</template>

<style scoped lang="scss">
.profile {
  display: flex;
  gap: 14px;
  align-items: center;
  padding: var(--gutter);
  color: var(--color-text);
}

.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.name {
  display: flex;
  flex-wrap: wrap;
  column-gap: 6px;
  align-items: center;
  font-size: var(--text-title);
  font-weight: 700;
}

ion-icon {
  color: var(--color-line-strong);
  font-size: 18px;
}
</style>
