import { checkFileSize, checkPixels, FileProblem, rejectFile, type Size } from '#contract/media'
import HeicWorker from './heic.worker?worker'
import PhotoWorker from './photo.worker?worker'
import { runInWorker, type JobOptions } from './workerJob'

/** Gives an upright JPEG within the limits. A file's name and stated type count for nothing. */
export async function preparePhoto(file: Blob, options: JobOptions): Promise<Blob> {
  rejectFile(checkFileSize('image', file.size))
  const size = await readSize(file)
  if (size) {
    rejectFile(checkPixels(size))
    return runInWorker(new PhotoWorker(), file, options)
  }
  if (!(await mayBeHeic(file))) throw new FileProblem({ code: 'not_a_photo' })
  return runInWorker(new HeicWorker(), file, options)
}

/** Null when this browser cannot read the format. An image that is never drawn is not decoded. */
function readSize(file: Blob): Promise<Size | null> {
  const image = new Image()
  // Without its stated type an SVG, which is no photo, does not load.
  image.src = URL.createObjectURL(file.slice())
  return new Promise<Size | null>((resolve) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight })
    image.onerror = () => resolve(null)
  }).finally(() => URL.revokeObjectURL(image.src))
}

/** Spares a file that is plainly something else the download of the decoder. */
async function mayBeHeic(file: Blob): Promise<boolean> {
  return /^ftyp(he|m[is]f1)/.test(await file.slice(4, 12).text())
}
