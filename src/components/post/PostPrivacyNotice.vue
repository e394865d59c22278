<script setup lang="ts">
import { eyeOffOutline, lockClosedOutline } from 'ionicons/icons'
import type { Post } from '#contract/schemas/posts'
import { viewerId } from '@/api/session'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/post'
import AppNotice from '../base/AppNotice.vue'

defineProps<{ post: Post }>()
</script>

<template>
  <AppNotice v-if="post.status === 'hidden'" :icon="eyeOffOutline" tone="warning">
    <strong>{{ common('hidden') }}</strong>
    <p>{{ t(post.authorId === viewerId ? 'hiddenForAuthor' : 'hiddenForOperator') }}</p>
  </AppNotice>
  <AppNotice v-else-if="post.boardType === 'inquiry'" :icon="lockClosedOutline">
    {{ t('privateInquiry') }}
  </AppNotice>
</template>
