import { MEDIA_LIMITS } from '#contract/limits'
import type { Size } from '#contract/media'

const QUALITY = 0.86

/** At most 2,048 px on the long edge and never enlarged. A canvas carries no tags over. */
export function drawJpeg(source: CanvasImageSource, { width, height }: Size): Promise<Blob> {
  const scale = Math.min(1, MEDIA_LIMITS.photoLongEdge / Math.max(width, height))
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale))
  const canvas = new OffscreenCanvas(scaled(width), scaled(height))
  const context = canvas.getContext('2d')
  if (!context) throw new Error('No memory for a canvas')
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(source, 0, 0, canvas.width, canvas.height)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY })
}
