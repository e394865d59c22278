import { defineMessages } from '..'

export const t = defineMessages({
  ko: {
    screen: '게시글',
    like: '좋아요',
    bookmark: '북마크',
    commentCount: '댓글 {count}개',
    hashtags: '해시태그',
    edited: '수정됨',
    menu: '글 메뉴',
    previewOnly: '목록에 있던 미리보기예요. 글의 뒷부분이 빠져 있을 수 있어요.',
    deleteQuestion: '이 글을 삭제할까요?',
    deleteWarning: '댓글도 함께 사라지고, 되돌릴 수 없어요.',
    deleted: '글을 삭제했어요.',
    gone: '글을 찾을 수 없어요',
    goneHint: '삭제되었거나 볼 수 없는 글이에요.',
    withheldHint: '여러 사람이 신고해 운영자가 확인하고 있어요.',
    hiddenForAuthor:
      '여러 사람이 신고해 다른 사람에게는 보이지 않아요. 운영자가 확인하는 동안 삭제할 수는 있지만 수정할 수는 없어요.',
    hiddenForOperator: '작성자와 운영자에게만 보여요. 운영자 화면에서 복구하거나 삭제해 주세요.',
    privateInquiry: '작성자와 운영자만 볼 수 있는 문의예요.',
    toBoards: '다른 글 둘러보기',
  },
  en: {
    screen: 'Post',
    like: 'Like',
    bookmark: 'Bookmark',
    commentCount: '{count} comment | {count} comments',
    hashtags: 'Hashtags',
    edited: 'edited',
    menu: 'Post options',
    previewOnly: 'This is the preview from the list, so the end of the post may be missing.',
    deleteQuestion: 'Delete this post?',
    deleteWarning: 'Its comments go with it. This cannot be undone.',
    deleted: 'Post deleted.',
    gone: 'This post is not available',
    goneHint: 'It was deleted, or you do not have access to it.',
    withheldHint: 'Several people reported this post, and an operator is looking at it.',
    hiddenForAuthor:
      'Several people reported this post, so others cannot see it. Until an operator has looked at it, you can delete it but not edit it.',
    hiddenForOperator:
      'Only its author and operators can see this. Restore or delete it on the Operator screen.',
    privateInquiry: 'Only the author and the operators can see this inquiry.',
    toBoards: 'Browse other posts',
  },
})
