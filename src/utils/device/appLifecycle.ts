import { App } from '@capacitor/app'

/** Reports each link that opens the app, the one that started it included. */
export async function onLinkOpened(listener: (link: string) => void): Promise<void> {
  let hasOpenedLink = false
  await App.addListener('appUrlOpen', ({ url }) => {
    hasOpenedLink = true
    listener(url)
  })
  // A launching link usually arrives as an event too, and a sign-in code works only once.
  const launch = await App.getLaunchUrl()
  if (launch?.url && !hasOpenedLink) listener(launch.url)
}

export async function onResume(listener: () => void): Promise<void> {
  await App.addListener('resume', listener)
}

/** Android only: goes to the home screen and keeps the app as it is. */
export const leaveApp = () => App.minimizeApp()
