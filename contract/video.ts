// Reads a video's container. It brings mediabunny with it, so both sides load it on demand.
import { EncodedPacketSink, type Input } from 'mediabunny'
import { MEDIA_LIMITS } from './limits'
import { checkDuration, FileProblem, rejectFile, type Size } from './media'
import type { Problem } from './text'

/** The size is as displayed, after rotation. */
export interface VideoFacts extends Size {
  /** Where the picture starts and ends, in seconds. Sound can outlast it. */
  span: { start: number; end: number }
  videoCodec: string
  /** As in a MIME type, such as `avc1.64001f`. */
  videoProfile: string | null
  audioCodec: string | null
}

const PLAYABLE_AUDIO = ['aac', 'mp3', 'opus']

/** Refuses what is no video, is cut short, or runs too long. */
export async function inspectVideo(input: Input): Promise<VideoFacts> {
  if (!(await input.canRead())) throw new FileProblem({ code: 'not_a_video' })
  const facts = await readFacts(input).catch(() => 'broken_video' as const)
  if (typeof facts === 'string') throw new FileProblem({ code: facts })
  rejectFile(checkDuration(facts.span.end - facts.span.start))
  return facts
}

async function readFacts(input: Input): Promise<VideoFacts | 'broken_video' | 'not_a_video'> {
  const track = await input.getPrimaryVideoTrack()
  const audio = await input.getPrimaryAudioTrack()
  if (!track) return audio ? 'not_a_video' : 'broken_video'
  const span = {
    start: Math.max(0, await track.getFirstTimestamp()),
    end: await track.computeDuration(),
  }
  // A download that stopped early keeps its index, which then points past the end of the file.
  const lastFrame = await new EncodedPacketSink(track).getPacket(Infinity)
  const width = await track.getDisplayWidth()
  const height = await track.getDisplayHeight()
  if (!lastFrame || span.end <= span.start || width * height === 0) return 'broken_video'

  return {
    span,
    width,
    height,
    videoCodec: (await track.getCodec()) ?? String(await track.getInternalCodecId()),
    videoProfile: await track.getCodecParameterString(),
    audioCodec: audio && ((await audio.getCodec()) ?? String(await audio.getInternalCodecId())),
  }
}

export function unsupportedCodec(codec: string): Problem {
  return { code: 'unsupported_codec', details: { codec: codec.toUpperCase() } }
}

export function isPlayableAudio(codec: string | null): codec is null | 'aac' | 'mp3' | 'opus' {
  return codec === null || PLAYABLE_AUDIO.includes(codec)
}

/** The server converts nothing, so it takes only what every phone plays. */
export function checkPlayable(video: VideoFacts): Problem | undefined {
  if (video.videoCodec !== 'avc') return unsupportedCodec(video.videoCodec)
  if (!isPlayableAudio(video.audioCodec)) return unsupportedCodec(video.audioCodec)
  const max = MEDIA_LIMITS.unconvertedVideoShortEdge
  const isTooSharp = Math.min(video.width, video.height) > max
  return isTooSharp ? { code: 'video_too_sharp', details: { max: `${max}p` } } : undefined
}
