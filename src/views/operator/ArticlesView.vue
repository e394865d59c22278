<script setup lang="ts">
import { add, bookOutline } from 'ionicons/icons'
import { postText } from '#contract/articles'
import { useAllArticles } from '@/api/guideEditing'
import { countryName } from '@/api/places'
import { TOPIC_ICONS } from '@/components/article/topicIcons'
import AppBadge from '@/components/base/AppBadge.vue'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import ListRow from '@/components/base/ListRow.vue'
import PagedList from '@/components/base/PagedList.vue'
import { NEW_ITEM } from '@/components/operator/editor/editorRules'
import { formatDate } from '@/utils/format/time'
import { language } from '@/utils/i18n'
import { t } from '@/utils/i18n/messages/guideEditing'
import { routeTo } from '@/utils/routes'

const articles = useAllArticles()
const editorOf = (id: string) => routeTo('operatorArticle', { id })
</script>

<template>
  <AppPage :title="t('articles')" back-to="operator" plain>
    <PagedList :list="articles">
      <template #default="{ item }">
        <ListRow
          :icon="TOPIC_ICONS[item.article?.topic ?? 'general']"
          :label="postText(item, language).title"
          :hint="`${countryName(item.countryCode)} · ${formatDate(item.updatedAt)}`"
          :to="editorOf(item.id)"
        >
          <template v-if="item.article?.pinned" #end>
            <AppBadge>{{ t('pinnedBadge') }}</AppBadge>
          </template>
        </ListRow>
      </template>
      <template #empty>
        <EmptyState :icon="bookOutline" :title="t('noArticles')" :hint="t('noArticlesHint')" />
      </template>
    </PagedList>
    <template #footer>
      <AppButton block :icon="add" :to="editorOf(NEW_ITEM)">{{ t('newArticle') }}</AppButton>
    </template>
  </AppPage>
</template>
