import { iosTransitionAnimation, type AnimationBuilder } from '@ionic/vue'

const DURATION_MS = 340

/** Ionic's slide, without the long tail during which the new screen is already in place. */
export const slide: AnimationBuilder = (outlet, options) =>
  iosTransitionAnimation(outlet, options).duration(DURATION_MS)
