<script setup lang="ts">
import { useOriginalBenefit } from '@/api/guideEditing'
import BenefitForm from '@/components/operator/editor/BenefitForm.vue'
import AppPage from '@/components/base/AppPage.vue'
import QueryState from '@/components/base/QueryState.vue'
import { NEW_ITEM } from '@/components/operator/editor/editorRules'
import { t } from '@/utils/i18n/messages/guideEditing'

const { id } = defineProps<{ id: string }>()

const isNew = id === NEW_ITEM
const query = useOriginalBenefit(isNew ? undefined : id)
</script>

<template>
  <AppPage :title="t(isNew ? 'newBenefit' : 'editBenefit')" back-to="operatorBenefits" plain padded>
    <QueryState v-slot="{ data }" :query><BenefitForm :benefit="data" /></QueryState>
  </AppPage>
</template>
