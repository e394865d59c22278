import {
  airplaneOutline,
  boatOutline,
  bookOutline,
  carOutline,
  cashOutline,
  documentTextOutline,
  medkitOutline,
  peopleOutline,
  pulseOutline,
  rainyOutline,
} from 'ionicons/icons'
import type { ArticleTopic } from '#contract/articles'

export const TOPIC_ICONS: Record<ArticleTopic, string> = {
  general: bookOutline,
  money: cashOutline,
  passport: documentTextOutline,
  disaster: pulseOutline,
  entry: airplaneOutline,
  transport: carOutline,
  activity: boatOutline,
  family: peopleOutline,
  weather: rainyOutline,
  health: medkitOutline,
}
