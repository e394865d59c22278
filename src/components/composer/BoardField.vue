<script setup lang="ts">
import type { Place } from '@/api/scope'
import { t } from '@/utils/i18n/messages/composer'
import AppChip from '../base/AppChip.vue'
import PlaceField from '../place/PlaceField.vue'
import type { BoardChoice } from './postDraft'

defineProps<{ choices: readonly BoardChoice[]; error?: string }>()
const board = defineModel<BoardChoice>('board', { required: true })
const place = defineModel<Place>('place', { required: true })
</script>

<template>
  <div class="board-field stack">
    <div class="choices" role="group" :aria-label="t('board')">
      <AppChip
        v-for="choice in choices"
        :key="choice"
        :selected="choice === board"
        @click="board = choice"
      >
        {{ t(`boards.${choice}`) }}
      </AppChip>
    </div>
    <PlaceField
      v-if="board === 'place'"
      v-model="place"
      :label="t('place')"
      :placeholder="t('choosePlace')"
      :error
      cities
    />
    <p v-else-if="error" class="detail error" role="alert">{{ error }}</p>
    <p v-else class="detail">{{ t(`boardHints.${board}`) }}</p>
  </div>
</template>

<style scoped lang="scss">
.board-field {
  --gap: 8px;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
}
</style>
