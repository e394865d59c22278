<script setup lang="ts">
import { refDebounced } from '@vueuse/core'
import { peopleOutline } from 'ionicons/icons'
import { ref, shallowReactive, useTemplateRef } from 'vue'
import { useRoute } from 'vue-router'
import { TEXT_LIMITS } from '#contract/limits'
import type { Account } from '#contract/schemas/moderation'
import { truncateChars } from '#contract/text'
import { useMembers } from '@/api/operator'
import AppButton from '@/components/base/AppButton.vue'
import AppChip from '@/components/base/AppChip.vue'
import AppPage from '@/components/base/AppPage.vue'
import ChipRow from '@/components/base/ChipRow.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PagedList from '@/components/base/PagedList.vue'
import SearchField from '@/components/base/SearchField.vue'
import MemberRow from '@/components/operator/MemberRow.vue'
import SuspensionModal from '@/components/operator/SuspensionModal.vue'
import { useReloadOnEnter } from '@/components/operator/useReloadOnEnter'
import { t as operator } from '@/utils/i18n/messages/operator'
import { t } from '@/utils/i18n/messages/review'

const TYPING_PAUSE_MS = 250

const typed = ref(String(useRoute().query.q ?? ''))
const query = refDebounced(typed, TYPING_PAUSE_MS)
const suspended = ref(false)
const list = useMembers(() => ({
  q: truncateChars(query.value, TEXT_LIMITS.searchQuery.max),
  suspended: suspended.value,
}))
useReloadOnEnter()

/** Outlasts the search, so that accounts with unlike names can be suspended together. */
const chosen = shallowReactive(new Map<string, Account>())
const suspension = useTemplateRef('suspension')
</script>

<template>
  <AppPage :title="operator('members')" back-to="operator" plain>
    <template #toolbar>
      <SearchField v-model="typed" class="search" :label="t('searchMembers')" />
      <ChipRow :label="t('memberFilter')">
        <AppChip :selected="!suspended" @click="suspended = false">{{ t('allMembers') }}</AppChip>
        <AppChip :selected="suspended" @click="suspended = true">{{ t('onlySuspended') }}</AppChip>
      </ChipRow>
    </template>
    <PagedList :list>
      <template #default="{ item }">
        <MemberRow
          :member="item"
          :model-value="chosen.has(item.id)"
          @update:model-value="$event ? chosen.set(item.id, item) : chosen.delete(item.id)"
        />
      </template>
      <template #empty>
        <EmptyState :icon="peopleOutline" :title="t('noMembers')" :hint="t('noMembersHint')" />
      </template>
    </PagedList>
    <SuspensionModal ref="suspension" @suspended="chosen.clear()" />
    <template #footer>
      <AppButton block :disabled="!chosen.size" @click="suspension?.open([...chosen.values()])">
        {{ chosen.size ? t('suspendChosen', { count: chosen.size }) : t('chooseToSuspend') }}
      </AppButton>
    </template>
  </AppPage>
</template>

<style scoped lang="scss">
.search {
  margin: 0 var(--gutter) 4px;
}
</style>
