<script setup lang="ts">
import { pricetagOutline } from 'ionicons/icons'
import { computed, ref, watch } from 'vue'
import { useRunningBenefits } from '@/api/benefits'
import { countryName } from '@/api/places'
import { currentScope } from '@/api/scope'
import AppButton from '@/components/base/AppButton.vue'
import AppChip from '@/components/base/AppChip.vue'
import AppPage from '@/components/base/AppPage.vue'
import ChipRow from '@/components/base/ChipRow.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import PagedList from '@/components/base/PagedList.vue'
import SectionTitle from '@/components/base/SectionTitle.vue'
import BenefitCard from '@/components/benefit/BenefitCard.vue'
import ScopeButton from '@/components/place/ScopeButton.vue'
import { t } from '@/utils/i18n/messages/guides'
import { routeTo } from '@/utils/routes'

const scopeCountry = computed(() => currentScope.value.countryCode)

/** A look at every country's deals leaves the other tabs on the chosen country. */
const country = ref(scopeCountry.value)
watch(currentScope, ({ countryCode }) => (country.value = countryCode))

const benefits = useRunningBenefits(country)
</script>

<template>
  <AppPage :title="t('benefits')" tab padded>
    <template #title><ScopeButton /></template>
    <template v-if="scopeCountry" #toolbar>
      <ChipRow :label="t('benefitScope')">
        <AppChip
          v-for="code in [scopeCountry, null]"
          :key="String(code)"
          :selected="code === country"
          @click="country = code"
        >
          {{ countryName(code) }}
        </AppChip>
      </ChipRow>
    </template>
    <SectionTitle class="heading" :title="t('partnerDeals')" />
    <PagedList :list="benefits" spaced>
      <template #default="{ item }">
        <BenefitCard :benefit="item" :to="routeTo('benefit', { id: item.id })" />
      </template>
      <template #empty>
        <EmptyState :icon="pricetagOutline" :title="t('noBenefits')" :hint="t('noBenefitsHint')">
          <template v-if="country" #default>
            <AppButton variant="outline" small @click="country = null">
              {{ t('allBenefits') }}
            </AppButton>
          </template>
        </EmptyState>
      </template>
    </PagedList>
  </AppPage>
</template>

<style scoped lang="scss">
.heading {
  margin-top: -8px;
}
</style>
