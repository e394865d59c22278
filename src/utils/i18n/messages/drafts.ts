import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    resumed: '쓰던 내용을 불러왔어요.',
    startOver: '새로 쓰기',
    undoChanges: '되돌리기',
    discardQuestion: '쓰던 내용을 지울까요?',
    discard: '지우기',
  },
  en: {
    resumed: 'Your draft is back.',
    startOver: 'Start over',
    undoChanges: 'Undo changes',
    discardQuestion: 'Discard this draft?',
    discard: 'Discard',
  },
})
