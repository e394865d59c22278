<script setup lang="ts">
import { useOriginalArticle } from '@/api/guideEditing'
import ArticleForm from '@/components/operator/editor/ArticleForm.vue'
import AppPage from '@/components/base/AppPage.vue'
import QueryState from '@/components/base/QueryState.vue'
import { NEW_ITEM } from '@/components/operator/editor/editorRules'
import { t } from '@/utils/i18n/messages/guideEditing'

const { id } = defineProps<{ id: string }>()

const isNew = id === NEW_ITEM
const query = useOriginalArticle(isNew ? undefined : id)
</script>

<template>
  <AppPage :title="t(isNew ? 'newArticle' : 'editArticle')" back-to="operatorArticles" plain padded>
    <QueryState v-slot="{ data }" :query><ArticleForm :post="data" /></QueryState>
  </AppPage>
</template>
