<script setup lang="ts">
import { informationCircleOutline } from 'ionicons/icons'
import { ref, shallowRef } from 'vue'
import { MAX_SUSPENSIONS_AT_ONCE } from '#contract/moderation'
import type { Account } from '#contract/schemas/moderation'
import { suspendAccounts } from '@/api/operator'
import { t } from '@/utils/i18n/messages/review'
import AppButton from '../base/AppButton.vue'
import AppModal from '../base/AppModal.vue'
import AppNotice from '../base/AppNotice.vue'
import CheckField from '../base/CheckField.vue'
import { showError, showToast } from '../base/feedback'
import AccountSummary from './AccountSummary.vue'

const emit = defineEmits<{ suspended: [] }>()

const isOpen = ref(false)
const isBusy = ref(false)
const offered = shallowRef<Account[]>([])
const chosenIds = ref(new Set<string>())
const removeContent = ref(false)

function open(accounts: Account[]) {
  offered.value = accounts
  chosenIds.value = new Set(accounts.map(({ id }) => id))
  removeContent.value = false
  isOpen.value = true
}

async function suspend() {
  isBusy.value = true
  try {
    const userIds = [...chosenIds.value]
    const outcome = await suspendAccounts({ userIds, removeContent: removeContent.value })
    isOpen.value = false
    emit('suspended')
    void showToast(t('suspension.done', outcome))
  } catch (error) {
    void showError(error)
  } finally {
    isBusy.value = false
  }
}

defineExpose({ open })
</script>

<template>
  <AppModal v-model:open="isOpen" :title="t('suspension.title')">
    <div class="stack form">
      <AppNotice :icon="informationCircleOutline">{{ t('suspension.effect') }}</AppNotice>
      <fieldset>
        <legend class="detail">{{ t('suspension.accounts') }}</legend>
        <CheckField
          v-for="account in offered"
          :key="account.id"
          :model-value="chosenIds.has(account.id)"
          @update:model-value="$event ? chosenIds.add(account.id) : chosenIds.delete(account.id)"
        >
          <AccountSummary :account />
        </CheckField>
      </fieldset>
      <CheckField v-model="removeContent" class="removal">
        {{ t('suspension.removeContent') }}
        <span class="detail">{{ t('suspension.removeContentHint') }}</span>
      </CheckField>
      <AppNotice v-if="chosenIds.size > MAX_SUSPENSIONS_AT_ONCE" tone="danger" role="alert">
        {{ t('suspension.tooMany', { max: MAX_SUSPENSIONS_AT_ONCE }) }}
      </AppNotice>
      <AppButton
        variant="danger"
        block
        :busy="isBusy"
        :disabled="!chosenIds.size || chosenIds.size > MAX_SUSPENSIONS_AT_ONCE"
        @click="suspend"
      >
        {{ t('suspension.confirm', { count: chosenIds.size }) }}
      </AppButton>
    </div>
  </AppModal>
</template>

<style scoped lang="scss">
.form {
  --gap: 16px;

  padding: 8px var(--gutter) var(--gutter);
}

.removal {
  padding-top: 16px;
  border-top: var(--hairline);

  .detail {
    display: block;
  }
}
</style>
