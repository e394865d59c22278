export function publicFileUrl(mediaId: string, variant: 'full' | 'thumb'): string {
  return `/media/${mediaId}/${variant}`
}
