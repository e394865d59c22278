import { reactive, watch } from 'vue'
import { useDraft } from '@/api/drafts'
import type { SaveTarget } from '@/api/guideEditing'
import { newIdempotencyKey } from '@/api/idempotency'
import { common } from '@/utils/i18n/messages/common'
import { t } from '@/utils/i18n/messages/guideEditing'
import type { RouteName } from '@/utils/routes'
import { useForm, type Rules, type Submission } from '../base/useForm'
import { confirmAction, showToast } from '../base/feedback'
import { useGoBack } from '../base/useGoBack'
import { perform } from '../moderation/perform'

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

  const { draft, isResumed, startOver, finish } = useDraft(`${list}.${id ?? 'new'}`, {
    start: () => ({ values: { ...original }, key: newIdempotencyKey() }),
    isUntouched: ({ values }) => JSON.stringify(values) === JSON.stringify(original),
  })

  const form = useForm({ ...original }, rules, async (values) => {
    await options.save({ id, key: draft.value.key }, values)
    void showToast(t('saved'))
    await leave()
  })

  // A resumed or discarded draft fills the form, and from then on follows it.
  watch(draft, (next) => (next.values = Object.assign(form.values, next.values)), {
    immediate: true,
  })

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
