import { drawJpeg } from './drawJpeg'
import { serveJob } from './workerJob'

serveJob(
  async (file) => {
    const upright = await createImageBitmap(file)
    return drawJpeg(upright, upright)
  },
  { code: 'broken_photo' },
)
