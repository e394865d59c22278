// A script of its own that the page runs before the app has loaded, so it imports nothing.
// The request serves only a guest's Home under All countries; other visits start from the offline store.

declare global {
  interface Window {
    firstBoardPage?: Promise<unknown>
  }
}

const isHome = /^\/(home)?$/.test(location.pathname)
const isNewcomer = !localStorage.getItem('session') && !localStorage.getItem('scope')
const isServedByApi = !import.meta.env.VITE_API_URL

if (isHome && isNewcomer && isServedByApi) {
  window.firstBoardPage ??= fetch('/api/posts?scope=all', { signal: AbortSignal.timeout(5000) })
    .then((response) => (response.ok ? response.json() : undefined))
    .catch(() => undefined)
}

// A page's first formatter loads the locale data, which is slow. Now the page has time to spare.
new Intl.RelativeTimeFormat('ko').format(-1, 'day')

export {}
