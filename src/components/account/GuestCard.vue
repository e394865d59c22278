<script setup lang="ts">
import { isSessionExpired } from '@/api/session'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/my'
import { ROUTE_PATHS, signInRoute } from '@/utils/routes'
import AppButton from '../base/AppButton.vue'
import UserAvatar from '../base/UserAvatar.vue'
</script>

<template>
  <section class="card guest stack">
    <div class="greeting">
      <UserAvatar :user="null" :size="56" />
      <div>
        <h2>{{ t(isSessionExpired ? 'expired' : 'guest') }}</h2>
        <p class="detail">{{ t(isSessionExpired ? 'expiredHint' : 'guestHint') }}</p>
      </div>
    </div>
    <AppButton block :to="signInRoute(ROUTE_PATHS.my)">{{ common('signIn') }}</AppButton>
  </section>
</template>

<style scoped lang="scss">
.guest {
  --gap: 16px;

  padding: var(--gutter);
}

.greeting {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  align-items: center;

  > div {
    flex: 1 1 9rem;
  }
}

h2 {
  font-size: var(--text-title);
}
</style>
