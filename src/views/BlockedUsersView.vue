<script setup lang="ts">
import { banOutline } from 'ionicons/icons'
import type { BlockedUser } from '#contract/schemas/blocks'
import { unblockUser, useBlockedUsers } from '@/api/blocks'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import ListRow from '@/components/base/ListRow.vue'
import PagedList from '@/components/base/PagedList.vue'
import UserAvatar from '@/components/base/UserAvatar.vue'
import { perform } from '@/components/base/perform'
import { formatDate } from '@/utils/format/time'
import { t } from '@/utils/i18n/messages/moderation'

const list = useBlockedUsers()

const unblock = ({ id, nickname: name }: BlockedUser) =>
  perform(() => unblockUser(id), t('unblocked', { name }))
</script>

<template>
  <AppPage :title="t('blockedUsers')" back-to="my" plain>
    <PagedList :list>
      <template #default="{ item }">
        <ListRow
          :label="item.nickname"
          :hint="t('blockedOn', { date: formatDate(item.blockedAt) })"
        >
          <template #start><UserAvatar :user="item" :size="40" /></template>
          <template #end>
            <AppButton
              variant="secondary"
              small
              :aria-label="t('unblockNamed', { name: item.nickname })"
              @click="unblock(item)"
            >
              {{ t('unblock') }}
            </AppButton>
          </template>
        </ListRow>
      </template>
      <template #empty>
        <EmptyState :icon="banOutline" :title="t('noBlocks')" :hint="t('noBlocksHint')" />
      </template>
    </PagedList>
  </AppPage>
</template>
