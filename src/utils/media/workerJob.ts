import { FileProblem } from '#contract/media'
import type { Problem } from '#contract/text'

export interface JobOptions {
  signal: AbortSignal
  /** From 0 to 1. */
  onProgress?: (done: number) => void
}

type Message = { progress: number } | { result: Blob } | { problem: Problem }

/** Each file gets a worker of its own: ending it cancels the work and frees the memory at once. */
export function runInWorker(worker: Worker, file: Blob, options: JobOptions): Promise<Blob> {
  const { signal, onProgress } = options
  return new Promise<Blob>((resolve, reject) => {
    signal.throwIfAborted()
    signal.addEventListener('abort', () => reject(signal.reason as Error))
    worker.onerror = (event) => {
      event.preventDefault()
      reject(new Error('The worker did not run'))
    }
    worker.onmessage = ({ data }: MessageEvent<Message>) => {
      if ('progress' in data) onProgress?.(data.progress)
      else if ('result' in data) resolve(data.result)
      else reject(new FileProblem(data.problem))
    }
    worker.postMessage(file)
  }).finally(() => worker.terminate())
}

/** The worker's side. `otherwise` is the cause to give when a decoder fails without one. */
export function serveJob(
  work: (file: Blob, onProgress: (done: number) => void) => Promise<Blob>,
  otherwise: Problem,
): void {
  const send = (message: Message) => self.postMessage(message)
  self.onmessage = ({ data }: MessageEvent<Blob>) => {
    work(data, (progress) => send({ progress })).then(
      (result) => send({ result }),
      (error: unknown) =>
        send({ problem: error instanceof FileProblem ? error.problem : otherwise }),
    )
  }
}
