// A chunk of its own: a post's text and first photo show before it arrives.
import Swiper from 'swiper'
import { Zoom } from 'swiper/modules'

/** Where Ionic's swipe back begins. */
const BACK_EDGE_PX = 50

interface Options {
  index: number
  isFullScreen: boolean
  onChange: (index: number) => void
}

export function startSwiper(element: HTMLElement, { index, isFullScreen, onChange }: Options) {
  const swiper = new Swiper(element, {
    modules: [Zoom],
    zoom: isFullScreen && { maxRatio: 4 },
    initialSlide: index,
    spaceBetween: isFullScreen ? 16 : 0,
    speed: matchMedia('(prefers-reduced-motion: reduce)').matches ? 0 : 280,
    longSwipesRatio: 0.25,
    // By default a focused button or video, which here is the whole slide, cannot be swiped.
    focusableElements: 'input',
    on: { slideChange: ({ activeIndex }) => onChange(activeIndex) },
  })
  // Swiper's own edge detection would also ignore the right edge, where thumbs often start.
  const yieldEdge = ({ clientX }: PointerEvent) => {
    swiper.allowTouchMove = clientX > BACK_EDGE_PX
  }
  if (!isFullScreen) element.addEventListener('pointerdown', yieldEdge, { capture: true })
  return swiper
}
