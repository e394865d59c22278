import { reactive } from 'vue'
import type { SaveTarget } from '@/api/guideEditing'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/guideEditing'
import type { RouteName } from '@/utils/routes'
import { useDraftedForm } from '../../base/useDraftedForm'
import type { Rules, Submission } from '../../base/useForm'
import { confirmAction, showToast } from '../../base/feedback'
import { useGoBack } from '../../base/useGoBack'
import { perform } from '../../base/perform'

interface EditorOptions<Values> {
  /** The list that the editor returns to. It also names the draft. */
  list: RouteName
  /** Left out for a new item. */
  id: string | undefined
  original: Values
  rules: Rules<Values>
  save: (target: SaveTarget, values: Values) => Promise<void>
  remove: (id: string) => Promise<void>
}

export interface Editor {
  form: Submission
  isResumed: boolean
  startOver: () => void
  remove?: () => Promise<void>
}

/** An operator's form for one article or deal. What is typed stays on the device until it is saved. */
export function useEditor<Values extends object>(options: EditorOptions<Values>) {
  const { list, id, original, rules } = options
  const goBack = useGoBack(list)

  const { form, isResumed, startOver, finish } = useDraftedForm(
    `${list}.${id ?? 'new'}`,
    original,
    rules,
    async (values, key) => {
      await options.save({ id, key }, values)
      void showToast(t('saved'))
      await leave()
    },
  )

  async function leave() {
    await finish()
    goBack()
  }

  async function remove(savedId: string) {
    const isSure = await confirmAction({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      destructive: true,
    })
    if (isSure && (await perform(() => options.remove(savedId), t('deleted')))) await leave()
  }

  const editor: Editor = reactive({
    form,
    isResumed,
    startOver,
    remove: id ? () => remove(id) : undefined,
  })
  return { editor, values: form.values, errorAt: form.errorAt }
}
