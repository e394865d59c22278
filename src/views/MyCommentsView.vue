<script setup lang="ts">
import { chatbubbleOutline } from 'ionicons/icons'
import { useOwnComments } from '@/api/comments'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PagedList from '@/components/base/PagedList.vue'
import OwnCommentRow from '@/components/comment/OwnCommentRow.vue'
import { t } from '@/utils/i18n/messages/activity'
import { routeTo } from '@/utils/routes'

const list = useOwnComments()
</script>

<template>
  <AppPage :title="t('comments.title')" back-to="my" plain>
    <PagedList :list>
      <template #default="{ item }"><OwnCommentRow :comment="item" /></template>
      <template #empty>
        <EmptyState
          :icon="chatbubbleOutline"
          :title="t('comments.empty')"
          :hint="t('comments.hint')"
        >
          <AppButton variant="outline" small :to="routeTo('boards')">{{ t('browse') }}</AppButton>
        </EmptyState>
      </template>
    </PagedList>
  </AppPage>
</template>
