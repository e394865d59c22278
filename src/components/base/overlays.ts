// Taken from Ionic's core and loaded on first use: whatever is imported from @ionic/vue,
// by any screen, joins the first download.
import { defineCustomElement as defineActionSheet } from '@ionic/core/components/ion-action-sheet.js'
import { defineCustomElement as defineAlert } from '@ionic/core/components/ion-alert.js'
import { defineCustomElement as defineModal } from '@ionic/core/components/ion-modal.js'

defineActionSheet()
defineAlert()
defineModal()

export { actionSheetController, alertController, modalController } from '@ionic/core/components'
