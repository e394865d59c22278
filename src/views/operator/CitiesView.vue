<script setup lang="ts">
import { add, locationOutline } from 'ionicons/icons'
import { reactive, ref, shallowRef } from 'vue'
import type { City } from '#contract/schemas/places'
import { useCities } from '@/api/places'
import { currentScope } from '@/api/scope'
import AppButton from '@/components/base/AppButton.vue'
import AppModal from '@/components/base/AppModal.vue'
import AppPage from '@/components/base/AppPage.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import ListRow from '@/components/base/ListRow.vue'
import ListSection from '@/components/base/ListSection.vue'
import QueryState from '@/components/base/QueryState.vue'
import CityForm from '@/components/operator/CityForm.vue'
import CountryField from '@/components/operator/editor/CountryField.vue'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/operator'

const MOST_VISITED = 'JP'

const countryCode = ref(currentScope.value.countryCode ?? MOST_VISITED)
const cities = useCities(countryCode)

const isEditing = ref(false)
/** Null is a new city, and undefined none: the draft then belongs to no city. */
const edited = shallowRef<City | null>()
const draft = reactive({ nameKo: '', nameEn: '' })

function edit(city: City | null) {
  if (city !== edited.value) {
    Object.assign(draft, { nameKo: city?.nameKo ?? '', nameEn: city?.nameEn ?? '' })
  }
  edited.value = city
  isEditing.value = true
}

function finish() {
  isEditing.value = false
  edited.value = undefined
}
</script>

<template>
  <AppPage :title="t('cities.title')" back-to="operator" padded>
    <div class="stack">
      <CountryField v-model="countryCode" />
      <QueryState v-slot="{ data }" :query="cities">
        <ListSection v-if="data.length">
          <ListRow
            v-for="city in data"
            :key="city.id"
            :label="city.nameKo"
            :hint="city.nameEn"
            :value="common('edit')"
            @click="edit(city)"
          />
        </ListSection>
        <EmptyState
          v-else
          :icon="locationOutline"
          :title="t('cities.empty')"
          :hint="t('cities.emptyHint')"
        />
      </QueryState>
    </div>
    <AppModal v-model:open="isEditing" :title="t(edited ? 'cities.rename' : 'cities.add')">
      <CityForm
        :key="edited?.id"
        :country-code
        :city="edited ?? null"
        :names="draft"
        @saved="finish"
      />
    </AppModal>
    <template #footer>
      <AppButton block :icon="add" @click="edit(null)">{{ t('cities.add') }}</AppButton>
    </template>
  </AppPage>
</template>
