<script setup lang="ts">
import { add, pricetagOutline } from 'ionicons/icons'
import { useBenefitState } from '@/api/benefits'
import { useAllBenefits } from '@/api/guideEditing'
import AppBadge from '@/components/base/AppBadge.vue'
import AppButton from '@/components/base/AppButton.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PagedList from '@/components/base/PagedList.vue'
import BenefitCard from '@/components/benefit/BenefitCard.vue'
import { NEW_ITEM } from '@/components/operator/editor/editorRules'
import { t } from '@/utils/i18n/messages/guideEditing'
import { routeTo } from '@/utils/routes'

const TONES = { running: 'accent', upcoming: 'warning', ended: 'neutral' } as const

const benefits = useAllBenefits()
const stateOf = useBenefitState()
const editorOf = (id: string) => routeTo('operatorBenefit', { id })
</script>

<template>
  <AppPage :title="t('benefits')" back-to="operator" padded>
    <PagedList :list="benefits" spaced>
      <template #default="{ item }">
        <BenefitCard :benefit="item" :to="editorOf(item.id)">
          <AppBadge :tone="TONES[stateOf(item)]">
            {{ t(`states.${item.active ? stateOf(item) : 'off'}`) }}
          </AppBadge>
        </BenefitCard>
      </template>
      <template #empty>
        <EmptyState :icon="pricetagOutline" :title="t('noBenefits')" :hint="t('noBenefitsHint')" />
      </template>
    </PagedList>
    <template #footer>
      <AppButton block :icon="add" :to="editorOf(NEW_ITEM)">{{ t('newBenefit') }}</AppButton>
    </template>
  </AppPage>
</template>
