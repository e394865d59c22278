import { showError, showToast } from './feedback'

/** Makes a write, says how it went, and gives whether it worked. */
export async function perform(write: () => Promise<unknown>, done: string): Promise<boolean> {
  try {
    await write()
    void showToast(done)
    return true
  } catch (error) {
    void showError(error)
    return false
  }
}
