<script setup lang="ts">
import { ref } from 'vue'
import { LOCAL_NUMBERS } from '#content/emergency/numbers'
import { countryName } from '@/api/places'
import { t } from '@/utils/i18n/messages/emergency'
import AppButton from '../base/AppButton.vue'
import AppChip from '../base/AppChip.vue'
import SectionTitle from '../base/SectionTitle.vue'
import CountryFlag from '../place/CountryFlag.vue'
import PlacePickerModal from '../place/PlacePickerModal.vue'
import LocalNumbers from './LocalNumbers.vue'

const countryCode = defineModel<string | null>({ required: true })
const isPicking = ref(false)
</script>

<template>
  <section>
    <template v-if="countryCode">
      <div class="chosen">
        <CountryFlag :code="countryCode" :size="24" />
        <h2>{{ t('localNumbers', { country: countryName(countryCode) }) }}</h2>
        <AppButton variant="text" small :aria-label="t('changeCountry')" @click="isPicking = true">
          {{ t('change') }}
        </AppButton>
      </div>
      <LocalNumbers :country-code />
    </template>
    <template v-else>
      <SectionTitle :title="t('whereAreYou')" />
      <div class="card choices">
        <AppChip v-for="(_, code) in LOCAL_NUMBERS" :key="code" @click="countryCode = code">
          {{ countryName(code) }}
        </AppChip>
        <AppChip outline @click="isPicking = true">{{ t('otherCountry') }}</AppChip>
      </div>
    </template>
    <PlacePickerModal
      v-model:open="isPicking"
      :selected="{ countryCode, city: null }"
      @select="countryCode = $event.countryCode"
    />
  </section>
</template>

<style scoped lang="scss">
.chosen {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: center;
  margin: 0 -12px 4px 0;
}

h2 {
  flex: 1 1 7rem;
  padding-block: 8px;
  font-size: var(--text-title);
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
  padding: 8px 12px;
}
</style>
