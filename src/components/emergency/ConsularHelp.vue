<script setup lang="ts">
import { call } from 'ionicons/icons'
import { computed } from 'vue'
import { EMERGENCY_TEXTS } from '#content/emergency/texts'
import { phoneLink } from '#contract/phoneLink'
import { useConfig } from '@/api/config'
import { language } from '@/utils/i18n'
import AppButton from '../base/AppButton.vue'

const config = useConfig()
const words = computed(() => EMERGENCY_TEXTS[language.value])
</script>

<template>
  <section class="card stack">
    <h2>{{ words.consularTitle }}</h2>
    <p>{{ words.consularHelp }}</p>
    <AppButton variant="danger" block :icon="call" :href="phoneLink(config.consularNumber)">
      {{ config.consularNumber }}
    </AppButton>
  </section>
  <section class="card stack">
    <h2>{{ words.dataOnlyTitle }}</h2>
    <p>{{ words.dataOnlyHelp }}</p>
  </section>
  <section class="card stack">
    <h2>{{ words.passportTitle }}</h2>
    <ol class="stack">
      <li v-for="step in words.passportSteps" :key="step">{{ step }}</li>
    </ol>
  </section>
</template>

<style scoped lang="scss">
section {
  --gap: 6px;

  padding: var(--gutter);
}

p,
ol {
  color: var(--color-muted);
  font-size: var(--text-secondary);
}

ol {
  padding-inline-start: 1.4em;
}

.button {
  margin-top: 8px;
}
</style>
