<script setup lang="ts">
import { onIonViewDidEnter } from '@ionic/vue'
import { alertCircleOutline } from 'ionicons/icons'
import { computed, ref, useTemplateRef } from 'vue'
import { TEXT_LIMITS } from '#contract/limits'
import { checkText } from '#contract/text'
import { currentScope } from '@/api/scope'
import { useRecentSearches } from '@/api/search/recent'
import AppNotice from '@/components/base/AppNotice.vue'
import AppPage from '@/components/base/AppPage.vue'
import SearchField from '@/components/base/SearchField.vue'
import RecentSearches from '@/components/search/RecentSearches.vue'
import SearchResults from '@/components/search/SearchResults.vue'
import SearchScopeChips from '@/components/search/SearchScopeChips.vue'
import { useSearchText } from '@/components/search/useSearchText'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/search'
import { problemMessage } from '@/utils/i18n/problemMessage'

const field = useTemplateRef('field')
const { text, query, searchNow } = useSearchText()
const { queries: recent, remember, forget, forgetAll } = useRecentSearches()

const isNarrowed = ref(false)
const country = computed(() => currentScope.value.countryCode)
const scope = computed(() => (isNarrowed.value && country.value) || 'all')
const problem = computed(() => checkText(query.value, TEXT_LIMITS.searchQuery))

function submit(chosen = text.value) {
  text.value = chosen
  searchNow()
  if (!query.value || problem.value) return
  field.value?.blur()
  void remember(query.value)
}

onIonViewDidEnter(() => {
  // Opened from a link, the screen becomes visible, and so can take focus, a frame later.
  if (!text.value) requestAnimationFrame(() => field.value?.focus())
})
</script>

<template>
  <AppPage :title="common('search')" plain>
    <template #title>
      <SearchField ref="field" v-model="text" class="field" :label="t('field')" @enter="submit()" />
    </template>
    <template v-if="country" #toolbar>
      <SearchScopeChips v-model="isNarrowed" :country-code="country" />
    </template>

    <AppNotice v-if="problem" class="problem" role="alert" tone="danger" :icon="alertCircleOutline">
      {{ problemMessage(problem) }}
    </AppNotice>
    <SearchResults
      v-else-if="query"
      :query
      :scope
      @follow="remember(query)"
      @widen="isNarrowed = false"
    />
    <RecentSearches
      v-else-if="recent"
      :queries="recent"
      @choose="submit"
      @forget="forget"
      @forget-all="forgetAll"
    />
  </AppPage>
</template>

<style scoped lang="scss">
.field {
  margin-block: 6px;
  margin-inline-end: 8px;
}

.problem {
  margin: 8px var(--gutter);
}
</style>
