// The decoder is 3 MB and under the LGPL, so it has this file to itself.
import { heicTo, isHeic } from 'heic-to/csp'
import { checkPixels, FileProblem, rejectFile } from '#contract/media'
import { drawJpeg } from './drawJpeg'
import { serveJob } from './workerJob'

serveJob(
  async (blob) => {
    if (!(await isHeic(new File([blob], '')))) throw new FileProblem({ code: 'not_a_photo' })
    const upright = await heicTo({ blob, type: 'bitmap' })
    rejectFile(checkPixels(upright))
    return drawJpeg(upright, upright)
  },
  { code: 'broken_photo' },
)
