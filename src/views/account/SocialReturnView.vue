<script setup lang="ts">
import { IonSpinner, onIonViewDidEnter } from '@ionic/vue'
import { alertCircleOutline } from 'ionicons/icons'
import { shallowRef } from 'vue'
import { useRoute } from 'vue-router'
import { errorMessage, hasCode } from '@/api/errors'
import { pendingSignIn, returnFromProvider } from '@/api/socialSignIn'
import AccountPage from '@/components/account/AccountPage.vue'
import { useSignInFlow } from '@/components/account/useSignInFlow'
import AppButton from '@/components/base/AppButton.vue'
import EmptyState from '@/components/base/EmptyState.vue'
import { showError } from '@/components/base/feedback'
import { closeSignInBrowser } from '@/utils/device/systemBrowser'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/signIn'

const { query } = useRoute()
const flow = useSignInFlow()
const failure = shallowRef<unknown>()
let next = flow.next

async function finish() {
  failure.value = undefined
  next = (await pendingSignIn())?.next ?? next
  try {
    flow.welcome(await returnFromProvider(query), next)
  } catch (error) {
    if (hasCode(error, 'sign_in_cancelled')) {
      void showError(error)
      startAgain()
    } else failure.value = error
  }
}

const startAgain = () => flow.show('signIn', next)

void closeSignInBrowser()
// Ionic loses track of a screen that is left while it is still sliding in.
onIonViewDidEnter(finish)
</script>

<template>
  <AccountPage :title="common('signIn')" @back="startAgain">
    <EmptyState
      v-if="failure"
      role="alert"
      :icon="alertCircleOutline"
      :title="t('notSignedIn')"
      :hint="errorMessage(failure)"
    >
      <AppButton v-if="hasCode(failure, 'offline')" @click="finish">{{
        common('retry')
      }}</AppButton>
      <AppButton v-else @click="startAgain">{{ t('backToSignIn') }}</AppButton>
    </EmptyState>
    <div v-else class="waiting" role="status">
      <IonSpinner name="crescent" aria-hidden="true" />
      {{ t('signingIn') }}
    </div>
  </AccountPage>
</template>

<style scoped lang="scss">
.waiting {
  display: grid;
  gap: 12px;
  place-items: center;
  padding-block: 64px;
  color: var(--color-muted);
}
</style>
