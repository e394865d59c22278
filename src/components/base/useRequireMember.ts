import { useRouter } from 'vue-router'
import { currentUser } from '@/api/session'
import { signInRoute } from '@/utils/routes'

/** Call the result before a write: it is false for a guest, who is led to sign-in and back. */
export function useRequireMember() {
  const router = useRouter()
  return (): boolean => {
    if (!currentUser.value) void router.push(signInRoute(router.currentRoute.value.fullPath))
    return currentUser.value !== null
  }
}
