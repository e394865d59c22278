const ko = `여행 커뮤니티는 아동·청소년에 대한 성적 학대와 착취를 어떤 형태로도 허용하지 않아요.

## 금지하는 것

- 아동·청소년 성착취물을 올리거나, 구하거나, 링크하는 일
- 아동·청소년을 성적으로 묘사하거나 성적인 목적으로 접근하는 일
- 아동 성매매 관광이나 인신매매에 관한 정보를 묻거나 알려 주는 일
- 아이의 이름, 학교, 머무는 곳처럼 아이를 위험하게 할 정보를 퍼뜨리는 일

## 발견하면

1. **아이가 지금 위험하다면 현지 경찰에 먼저 전화하세요.** 한국에서는 [112](tel:112)예요.
2. 글이나 댓글의 메뉴에서 **신고**를 누르세요. 한 건만 들어와도 운영자의 검토 목록에 올라가요.
3. 자세한 사정은 문의 게시판에 남겨 주세요. 그 자료를 저장하거나 다른 사람에게 보내지는 마세요.

## 운영자가 하는 일

확인한 내용은 삭제하고, 올린 계정은 정지하고, 법에 따라 수사기관에 신고해요.

## 서비스의 보호 장치

- 만 14세 미만은 가입할 수 없어요.
- 이용자끼리 주고받는 비공개 메시지가 없어요.
- 사진과 동영상에서 촬영 위치와 카메라 정보를 지워요.
- 누구든 다른 이용자를 차단할 수 있어요.`

const en = `Travel Community allows no form of child sexual abuse or exploitation.

## What is forbidden

- Posting, seeking or linking to child sexual abuse material
- Sexualising a child, or approaching one for a sexual purpose
- Asking for or giving information on child sex tourism or trafficking
- Spreading details that could endanger a child, such as their name, school or where they are staying

## If you come across it

1. **If a child is in danger now, call the local police first.** In Korea, that is [112](tel:112).
2. Choose **Report** in the menu of the post or comment. One report is enough to put it in the operators’ queue.
3. Give any details on the inquiry board. Do not save the material or pass it on.

## What the operators do

They delete what they confirm, suspend the account that posted it, and report it to the authorities as the law requires.

## Safeguards in the service

- Nobody under 14 may sign up.
- There are no private messages between members.
- Location and camera data are removed from photos and videos.
- Every member can block any other.`

export const childSafety = {
  ko: { title: '아동 안전 기준', body: ko },
  en: { title: 'Child safety standards', body: en },
}
