<script setup lang="ts">
import { IonIcon } from '@ionic/vue'
import { chevronDown } from 'ionicons/icons'
import { computed, ref, useId } from 'vue'
import { boardName } from '@/api/places'
import type { Place } from '@/api/scope'
import { t } from '@/utils/i18n/messages/composer'
import AppChip from '../base/AppChip.vue'
import FormField from '../base/FormField.vue'
import CountryFlag from '../place/CountryFlag.vue'
import PlacePickerModal from '../place/PlacePickerModal.vue'
import type { BoardChoice } from './postDraft'

defineProps<{ choices: readonly BoardChoice[]; error?: string }>()
const board = defineModel<BoardChoice>('board', { required: true })
const place = defineModel<Place>('place', { required: true })

const isPicking = ref(false)
const placeNameId = useId()
const chosenPlace = computed(() => (place.value.countryCode ? place.value : null))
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
    <FormField v-if="board === 'place'" v-slot="{ control }" :label="t('place')" :error>
      <button
        v-bind="control"
        type="button"
        class="place pressable"
        aria-haspopup="dialog"
        :aria-describedby="`${placeNameId} ${control['aria-describedby']}`"
        @click="isPicking = true"
      >
        <CountryFlag :code="place.countryCode" :size="22" />
        <span :id="placeNameId" class="name" :class="{ unset: !chosenPlace }">
          {{ chosenPlace ? boardName({ boardType: 'country', ...chosenPlace }) : t('choosePlace') }}
        </span>
        <IonIcon :icon="chevronDown" aria-hidden="true" />
      </button>
    </FormField>
    <p v-else-if="error" class="detail error" role="alert">{{ error }}</p>
    <p v-else class="detail">{{ t(`boardHints.${board}`) }}</p>
    <PlacePickerModal
      v-model:open="isPicking"
      :selected="chosenPlace"
      cities
      @select="place = $event"
    />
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

.place {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: var(--input-padding);
  border-radius: inherit;
  outline: none;
  text-align: start;

  > ion-icon {
    color: var(--color-muted);
  }
}

.name {
  flex: 1;
  min-width: 0;
}

.unset {
  color: var(--color-muted);
}

.error {
  color: var(--color-danger);
}
</style>
