import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    article: '여행 정보',
    likes: '좋아요 {count}개',
    comments: '댓글 {count}개',
    empty: '아직 글이 없어요. 첫 질문을 남겨 보세요.',
  },
  en: {
    article: 'Guide',
    likes: '{count} like | {count} likes',
    comments: '{count} comment | {count} comments',
    empty: 'No posts yet – be the first to ask.',
  },
})
