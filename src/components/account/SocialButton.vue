<script setup lang="ts">
import { chatbubble, logoApple } from 'ionicons/icons'
import type { SocialProvider } from '#contract/social'
import { t } from '@/utils/i18n/messages/signIn'
import AppButton from '../base/AppButton.vue'
import googleMark from './googleMark.svg'

defineProps<{ provider: SocialProvider; disabled?: boolean }>()

const ICONS = { kakao: chatbubble, google: undefined, apple: logoApple }
</script>

<template>
  <AppButton
    block
    variant="outline"
    class="social"
    :class="!disabled && provider"
    :disabled
    :icon="ICONS[provider]"
  >
    <img v-if="provider === 'google'" :src="googleMark" alt="" />
    {{ t(`continueWith.${provider}`) }}
  </AppButton>
</template>

<style scoped lang="scss">
img {
  width: 1.1em;
  height: 1.1em;
}

// Each provider prescribes its button's colours.
.social.kakao {
  border-color: transparent;
  background: #fee500;
  color: #191600;
}

.social.apple {
  border-color: transparent;
  background: #000;
  color: #fff;

  @media (prefers-color-scheme: dark) {
    background: #fff;
    color: #000;
  }
}
</style>
