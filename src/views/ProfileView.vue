<script setup lang="ts">
import type { User } from '#contract/schemas/accounts'
import { changeProfile } from '@/api/me'
import { currentUser } from '@/api/session'
import AppForm from '@/components/base/AppForm.vue'
import AccountPage from '@/components/account/AccountPage.vue'
import { nicknameRule } from '@/components/account/formRules'
import NicknameField from '@/components/account/NicknameField.vue'
import { showToast } from '@/components/base/feedback'
import ResumedDraftNotice from '@/components/base/ResumedDraftNotice.vue'
import { useDraftedForm } from '@/components/base/useDraftedForm'
import { useGoBack } from '@/components/base/useGoBack'
import AvatarPicker from '@/components/media/AvatarPicker.vue'
import { formatDate } from '@/utils/format/time'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/my'
import { t as signInText } from '@/utils/i18n/messages/signIn'

const goBack = useGoBack('my')

const { form, isResumed, startOver, finish } = useDraftedForm(
  'profile',
  { nickname: currentUser.value?.nickname ?? '' },
  { nickname: nicknameRule },
  async ({ nickname }) => {
    if (nickname !== currentUser.value?.nickname) await changeProfile({ nickname })
    void showToast(t('saved'))
    await finish()
    goBack()
  },
)

const privateFacts = (user: User) => ({
  [t('signInMethod')]: user.email ?? signInText(`providers.${user.signInMethod}`),
  [signInText('birthYear')]: user.birthYear,
  [t('joined')]: formatDate(user.createdAt),
})
</script>

<template>
  <AccountPage :title="t('editProfile')">
    <template v-if="currentUser">
      <AvatarPicker />
      <ResumedDraftNotice v-if="isResumed" editing @discard="startOver" />
      <AppForm :form :action="common('save')">
        <NicknameField v-model="form.values.nickname" :error="form.errorAt('nickname')" />
      </AppForm>
      <section class="stack">
        <dl>
          <div v-for="(fact, name) in privateFacts(currentUser)" :key="name">
            <dt>{{ name }}</dt>
            <dd>{{ fact }}</dd>
          </div>
        </dl>
        <p class="detail">{{ t('privateNote') }}</p>
      </section>
    </template>
  </AccountPage>
</template>

<style scoped lang="scss">
section {
  padding-top: 20px;
  border-top: var(--hairline);
}

dl {
  display: grid;
  gap: 10px;
  margin: 0;
  font-size: var(--text-label);

  > div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 16px;
    justify-content: space-between;
  }
}

dt {
  color: var(--color-muted);
}

dd {
  margin: 0;
}
</style>
