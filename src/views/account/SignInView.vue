<script setup lang="ts">
import { watchEffect } from 'vue'
import { checkEmail, cleanEmail } from '#contract/accounts'
import { signIn } from '@/api/auth'
import AccountForm from '@/components/account/AccountForm.vue'
import AccountPage from '@/components/account/AccountPage.vue'
import EmailField from '@/components/account/EmailField.vue'
import PasswordField from '@/components/account/PasswordField.vue'
import { useForm } from '@/components/account/useForm'
import { typed, useSignInFlow } from '@/components/account/useSignInFlow'
import AppButton from '@/components/base/AppButton.vue'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/signIn'

const flow = useSignInFlow()
const form = useForm(
  { email: typed.email, password: '' },
  {
    email: (email) => checkEmail(cleanEmail(email)),
    password: (password) => (password ? undefined : { code: 'required' }),
  },
  async (credentials) => {
    await signIn(credentials)
    flow.finish()
  },
)
watchEffect(() => (typed.email = form.values.email))
</script>

<template>
  <AccountPage :title="common('signIn')" :headline="t('headline')" :lead="t('lead')">
    <AccountForm :form :action="common('signIn')">
      <EmailField v-model="form.values.email" :error="form.errorAt('email')" />
      <PasswordField
        v-model="form.values.password"
        :label="t('password')"
        :error="form.errorAt('password')"
      />
    </AccountForm>
    <div class="links">
      <AppButton variant="text" small @click="flow.show('forgotPassword')">
        {{ t('forgotPassword') }}
      </AppButton>
      <AppButton variant="text" small @click="flow.show('signUp')">
        {{ t('signUpByEmail') }}
      </AppButton>
    </div>
  </AccountPage>
</template>

<style scoped lang="scss">
.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-block: -10px;
}
</style>
