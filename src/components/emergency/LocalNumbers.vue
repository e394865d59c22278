<script setup lang="ts">
import { call } from 'ionicons/icons'
import { computed } from 'vue'
import { LOCAL_NUMBERS, MAIN_SERVICES } from '#content/emergency/numbers'
import { EMERGENCY_TEXTS } from '#content/emergency/texts'
import { phoneLink } from '#contract/phoneLink'
import { language } from '@/utils/i18n'
import { t } from '@/utils/i18n/messages/emergency'
import AppNotice from '../base/AppNotice.vue'
import AppPressable from '../base/AppPressable.vue'

const { countryCode } = defineProps<{ countryCode: string }>()

const numbers = computed(() => LOCAL_NUMBERS[countryCode])
const services = computed(() => EMERGENCY_TEXTS[language.value].services)
</script>

<template>
  <div v-if="numbers" class="local-numbers">
    <AppPressable
      v-for="service in MAIN_SERVICES"
      :key="service"
      class="card"
      :href="phoneLink(numbers[service])"
    >
      {{ services[service] }} <b>{{ numbers[service] }}</b>
    </AppPressable>
    <AppPressable v-if="numbers.also" class="card also" :href="phoneLink(numbers.also.number)">
      {{ services[numbers.also.service] }} <b>{{ numbers.also.number }}</b>
    </AppPressable>
  </div>
  <AppNotice v-else tone="warning" :icon="call">{{ t('noNumbers') }}</AppNotice>
</template>

<style scoped lang="scss">
.local-numbers {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

a {
  display: flex;
  flex: 1 1 5.5rem;
  flex-direction: column;
  align-items: center;
  padding: 14px 4px 10px;
  color: var(--color-text);
  font-size: var(--text-secondary);
}

b {
  color: var(--color-danger);
  font-size: 1.875rem;
  font-variant-numeric: tabular-nums;
}

.also {
  flex-basis: 100%;
  flex-direction: row;
  justify-content: space-between;
  padding: 8px var(--gutter);

  b {
    flex: none;
    font-size: var(--text-heading);
  }
}
</style>
