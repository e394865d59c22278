<script setup lang="ts">
import { notificationsOutline } from 'ionicons/icons'
import { computed } from 'vue'
import { markAllRead, useNotifications, useUnreadCount } from '@/api/notifications'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import { showError } from '@/components/base/feedback'
import PagedList from '@/components/base/PagedList.vue'
import NotificationRow from '@/components/notification/NotificationRow.vue'
import { t } from '@/utils/i18n/messages/notifications'
import { routeTo } from '@/utils/routes'

const list = useNotifications()
const unreadCount = useUnreadCount()
const hasUnread = computed(() => unreadCount.value > 0 || list.items.some(({ read }) => !read))
</script>

<template>
  <AppPage :title="t('title')" plain>
    <template #actions>
      <AppButton v-if="hasUnread" variant="text" small @click="markAllRead().catch(showError)">
        {{ t('markAllRead') }}
      </AppButton>
    </template>
    <PagedList :list>
      <template #default="{ item }"><NotificationRow :notification="item" /></template>
      <template #empty>
        <EmptyState :icon="notificationsOutline" :title="t('empty')" :hint="t('emptyHint')">
          <AppButton small :to="routeTo('compose')">{{ t('ask') }}</AppButton>
        </EmptyState>
      </template>
    </PagedList>
  </AppPage>
</template>
