import { checkFileSize, rejectFile } from '#contract/media'
import { drawJpeg } from './drawJpeg'
import VideoWorker from './video.worker?worker'
import { runInWorker, type JobOptions } from './workerJob'

/** The very first frame is often dark. */
const POSTER_AT_SECONDS = 0.3
const POSTER_WAIT_MS = 10_000

/** Gives H.264 in 720p where this device can encode it, and a poster where it can play it. */
export async function prepareVideo(original: Blob, options: JobOptions) {
  // The limit is on what is sent: a 4K original is far larger than its copy.
  if (original.size === 0) rejectFile(checkFileSize('video', 0))
  const file = await runInWorker(new VideoWorker(), original, options)
  return { file, poster: await capturePoster(file).catch(() => undefined) }
}

/** Through a video element, which also works on devices that have no WebCodecs. */
async function capturePoster(file: Blob): Promise<Blob> {
  const video = document.createElement('video')
  const url = URL.createObjectURL(file)
  Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: url })
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => {
        video.currentTime = Math.min(POSTER_AT_SECONDS, video.duration / 2)
      }
      video.onseeked = resolve
      video.onerror = reject
      setTimeout(reject, POSTER_WAIT_MS)
      video.load()
    })
    return await drawJpeg(video, { width: video.videoWidth, height: video.videoHeight })
  } finally {
    video.removeAttribute('src')
    video.load()
    URL.revokeObjectURL(url)
  }
}
