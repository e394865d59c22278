// Taken from Ionic's core and loaded on first use: whatever is imported from @ionic/vue,
// by any screen, joins the first download.
import { defineCustomElement as defineActionSheet } from '@ionic/core/components/ion-action-sheet.js'
import { defineCustomElement as defineAlert } from '@ionic/core/components/ion-alert.js'
import { defineCustomElement as defineModal } from '@ionic/core/components/ion-modal.js'
import { defineCustomElement as defineToast } from '@ionic/core/components/ion-toast.js'

defineActionSheet()
defineAlert()
defineModal()
defineToast()

export {
  actionSheetController,
  alertController,
  modalController,
  toastController,
} from '@ionic/core/components'
