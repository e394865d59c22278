<script setup lang="ts">
import { IonApp, IonRouterOutlet } from '@ionic/vue'
import { watchEffect } from 'vue'
import { wipeCount } from '@/api/session'
import { language } from '@/utils/i18n'
import { common } from '@/utils/i18n/messages/common'

watchEffect(() => {
  document.documentElement.lang = language.value
  document.title = common('appName')
})
</script>

<template>
  <IonApp>
    <!-- Ionic keeps visited screens mounted; none may outlive the account that opened it. -->
    <IonRouterOutlet :key="wipeCount" />
  </IonApp>
</template>
