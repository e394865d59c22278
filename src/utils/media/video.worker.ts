import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  WEBM,
  canEncodeAudio,
} from 'mediabunny'
import { MEDIA_LIMITS } from '#contract/limits'
import { checkFileSize, rejectFile, type Size } from '#contract/media'
import { checkPlayable, inspectVideo, isPlayableAudio, type VideoFacts } from '#contract/video'
import { serveJob } from './workerJob'

const BITRATE = 2_500_000
/** Below this, converting would cost more time than the upload saves. */
const WORTH_CONVERTING_BITRATE = 4_000_000
/** The Baseline, Main and High profiles. Many phones cannot play what cameras record beyond them. */
const EIGHT_BIT_H264 = /^avc[13]\.(42|4d|64)/i

serveJob(
  async (file, onProgress) => {
    const formats = [MP4, QTFF, WEBM, MATROSKA]
    const input = new Input({ source: new BlobSource(file), formats })
    const video = await inspectVideo(input)
    const isMp4 = [MP4, QTFF].includes(await input.getFormat())
    if (isMp4 && needsNoConverting(video, file.size)) return file

    const converted = await convert(input, video, onProgress).catch(() => null)
    if (converted) return converted
    // This device cannot convert it. It may go as it is, if the server would take that.
    rejectFile(checkPlayable(video) ?? checkFileSize('video', file.size))
    return file
  },
  { code: 'broken_video' },
)

function needsNoConverting(video: VideoFacts, bytes: number): boolean {
  const { width, height, span, videoProfile } = video
  return (
    !checkPlayable(video) &&
    EIGHT_BIT_H264.test(videoProfile ?? '') &&
    Math.min(width, height) <= MEDIA_LIMITS.videoShortEdge &&
    (bytes * 8) / (span.end - span.start) <= WORTH_CONVERTING_BITRATE
  )
}

/** H.264 needs even edges. */
function within720p({ width, height }: Size): Size {
  const scale = Math.min(1, MEDIA_LIMITS.videoShortEdge / Math.min(width, height))
  const even = (edge: number) => 2 * Math.round((edge * scale) / 2)
  return { width: even(width), height: even(height) }
}

async function convert(input: Input, video: VideoFacts, onProgress: (done: number) => void) {
  const target = new BufferTarget()
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tags: {},
    tracks: 'primary',
    trim: video.span,
    video: {
      ...within720p(video),
      fit: 'fill',
      codec: 'avc',
      quality: new Quality({ bitrate: BITRATE }),
      allowTransformationMetadata: false,
    },
    audio: await audioOptions(video),
    copy: { shiftTolerance: Infinity },
    showWarnings: false,
  })
  // A conversion that cannot decode or encode a track drops it and still calls itself valid.
  if (conversion.discardedTracks.length > 0) return null
  conversion.onProgress = onProgress
  await conversion.execute()
  return target.buffer && new Blob([target.buffer], { type: 'video/mp4' })
}

/** Sound that plays everywhere is copied, since many devices have no AAC encoder. */
async function audioOptions({ audioCodec }: VideoFacts) {
  if (isPlayableAudio(audioCodec)) return {}
  return { codec: (await canEncodeAudio('aac')) ? 'aac' : 'opus' } as const
}
