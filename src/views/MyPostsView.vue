<script setup lang="ts">
import { createOutline } from 'ionicons/icons'
import { useOwnPosts } from '@/api/ownPosts'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PostList from '@/components/post/PostList.vue'
import { t } from '@/utils/i18n/messages/activity'
import { routeTo } from '@/utils/routes'

const list = useOwnPosts()
</script>

<template>
  <AppPage :title="t('posts.title')" back-to="my" plain>
    <PostList :list>
      <template #empty>
        <EmptyState :icon="createOutline" :title="t('posts.empty')" :hint="t('posts.hint')">
          <AppButton small :to="routeTo('compose')">{{ t('posts.ask') }}</AppButton>
        </EmptyState>
      </template>
    </PostList>
  </AppPage>
</template>
