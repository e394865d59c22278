<script setup lang="ts">
import { finishSocialSignUp } from '@/api/socialSignIn'
import AppForm from '@/components/base/AppForm.vue'
import AccountPage from '@/components/account/AccountPage.vue'
import {
  BLANK_REGISTRATION,
  readRegistration,
  REGISTRATION_RULES,
} from '@/components/account/formRules'
import { keepTyped } from '@/components/account/keepTyped'
import RegistrationFields from '@/components/account/RegistrationFields.vue'
import { useForm } from '@/components/base/useForm'
import { useSignInFlow } from '@/components/account/useSignInFlow'
import AppButton from '@/components/base/AppButton.vue'
import { t } from '@/utils/i18n/messages/signIn'

const flow = useSignInFlow()
const form = useForm({ ...BLANK_REGISTRATION }, REGISTRATION_RULES, async (values) => {
  await finishSocialSignUp(readRegistration(values))
  flow.finish()
})
keepTyped(form.values)
</script>

<template>
  <AccountPage
    :title="t('signUp')"
    :headline="t('lastStep')"
    :lead="t('lastStepLead')"
    @back="flow.show('signIn')"
  >
    <AppForm :form :action="t('signUp')">
      <RegistrationFields :model-value="form.values" :error-at="form.errorAt" />
    </AppForm>
    <AppButton v-if="form.failure" variant="text" small @click="flow.show('signIn')">
      {{ t('backToSignIn') }}
    </AppButton>
  </AccountPage>
</template>
