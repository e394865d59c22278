import { useIonRouter } from '@ionic/vue'
import { ROUTE_PATHS, type RouteName } from '@/utils/routes'

/** Goes back, or to `fallback` when the screen was opened from a link. */
export function useGoBack(fallback: RouteName = 'home') {
  const router = useIonRouter()
  return () => {
    if (router.canGoBack()) router.back()
    else router.navigate(ROUTE_PATHS[fallback], 'back', 'replace')
  }
}
