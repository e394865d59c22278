<script setup lang="ts">
import { createOutline } from 'ionicons/icons'
import { computed } from 'vue'
import type { Account, QueueItem } from '#contract/schemas/moderation'
import { formatAge } from '@/utils/format/time'
import { t } from '@/utils/i18n/messages/review'
import { postRoute, routeTo } from '@/utils/routes'
import AppBadge from '../base/AppBadge.vue'
import AppButton from '../base/AppButton.vue'
import AppNotice from '../base/AppNotice.vue'
import PostThumbnail from '../post/PostThumbnail.vue'
import AccountSummary from './AccountSummary.vue'
import QueueVerdicts from './QueueVerdicts.vue'
import ReportedText from './ReportedText.vue'
import ReporterList from './ReporterList.vue'

const TONES = { hidden: 'danger', visible: 'accent', deleted: 'neutral' } as const

const { item } = defineProps<{ item: QueueItem }>()
defineEmits<{ suspend: [accounts: Account[]] }>()

const isComment = computed(() => item.targetType === 'comment')
const original = computed(() =>
  isComment.value ? routeTo('post', { id: item.postId }, { comment: item.id }) : postRoute(item),
)
const reporters = computed(() =>
  item.reports.map(({ reporter }) => reporter).filter(({ isOperator }) => !isOperator),
)
</script>

<template>
  <article class="card stack">
    <div class="line">
      <p class="kind">
        <AppBadge :tone="TONES[item.status]">{{ t(`status.${item.status}`) }}</AppBadge>
        <span class="detail">
          {{ t(`kind.${item.isArticle ? 'article' : item.targetType}`) }}
          <template v-if="item.reports[0]">· {{ formatAge(item.reports[0].createdAt) }}</template>
        </span>
      </p>
      <AppButton v-if="item.status !== 'deleted'" variant="text" small :to="original">
        {{ t('open') }}
      </AppButton>
    </div>

    <p v-if="isComment" class="detail clamp">{{ t('commentOn', { title: item.postTitle }) }}</p>
    <AppNotice v-if="item.isEdited" tone="warning" :icon="createOutline">{{
      t('edited')
    }}</AppNotice>
    <ReportedText v-for="(text, index) in item.texts" :key="index" :text />
    <div v-if="item.media.length" class="media">
      <PostThumbnail v-for="media in item.media" :key="media.id" :media />
    </div>

    <div v-if="item.author" class="line">
      <AccountSummary :account="item.author" />
      <AppButton
        v-if="!item.author.isOperator"
        variant="text"
        small
        @click="$emit('suspend', [item.author])"
      >
        {{ t('suspendAuthor') }}
      </AppButton>
    </div>

    <div class="reports">
      <div class="line">
        <h2>{{ t('reports', { count: item.reports.length }) }}</h2>
        <AppButton
          v-if="reporters.length"
          variant="text"
          small
          @click="$emit('suspend', reporters)"
        >
          {{ t('suspendReporters') }}
        </AppButton>
      </div>
      <ReporterList :reports="item.reports" />
    </div>
    <QueueVerdicts :item />
  </article>
</template>

<style scoped lang="scss">
article {
  --gap: 6px;

  padding: 6px var(--gutter) var(--gutter);
}

.line,
.kind {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  align-items: center;
}

.line {
  min-height: var(--target);
  font-size: var(--text-secondary);

  > .account {
    flex: 1 1 8em;
  }

  > .button {
    margin-inline: auto -12px;
    font-size: inherit;
  }
}

.media {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.reports {
  padding-block: 2px 8px;
  border-top: var(--hairline);
}
</style>
