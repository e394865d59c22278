import { CATALOG, COMPILED_ON } from './catalog'

const body = `한국 여권으로는 베트남에 비자 없이 45일까지 머물 수 있어요(2025년 3월 15일~2028년 3월 14일 시행). 다만 만 14세 미만 아이는 부모, 보호자나 위임받은 어른과 함께가 아니면 입국이 거절될 수 있어요.

## 먼저 할 일

> **가족 모두의 여권을 펼쳐 보세요.** 유효기간이 6개월 이상 남아야 해요. 낙서, 얼룩, 찢어진 곳이 있어도 입국이 거절될 수 있어요.

## 순서대로 준비해요

1. **문제가 있는 여권은 미리 새로 받아요.** 긴급여권은 긴급한 용무나 환승일 때만 인정되니, 긴급여권으로 휴가를 계획하지 마세요.
2. **영문 가족관계증명서를 떼요.** [전자가족관계등록시스템](https://efamily.scourt.go.kr)에서 받을 수 있어요. 누구 이름으로 떼든, 아이와 부모가 함께 나오는지 꼭 확인하세요.
3. **부모가 함께 가지 않으면 위임장도 준비해요.** 아이를 동행하는 어른에게 맡긴다는 내용을 영어나 베트남어로 쓰고 공증을 받아요.
4. **온라인 사전 입국 신고가 필요한지 확인해요.** 의무인지를 두고 안내가 엇갈려요. 떠나기 전에 대사관이나 항공사에 물어보세요.

## 누구와 가나요

| 함께 가는 사람 | 챙길 서류 |
| --- | --- |
| 부모 두 사람 또는 한 사람 | 영문 가족관계증명서 |
| 조부모, 친척 등 다른 어른 | 영문 가족관계증명서와 공증받은 부모 위임장 |

공증은 없어도 된다는 이야기도 있으니 대사관과 항공사 양쪽에 확인하세요.

## 공식 안내

- [베트남 전자비자](https://evisa.gov.vn)
- [주베트남 대한민국 대사관](https://overseas.mofa.go.kr/vn-ko/index.do)
- [전자가족관계등록시스템](https://efamily.scourt.go.kr)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Koreans may stay in Vietnam for 45 days without a visa, under a resolution that runs from 15 March 2025 to 14 March 2028. But a child under 14 can be refused entry without a parent, guardian or authorised adult.

## Do this first

> **Open every passport in the family.** Each needs at least six months left. Scribbles, stains or tears can also mean refusal.

## Step by step

1. **Replace a doubtful passport early.** Emergency passports are accepted only for urgent matters or transit, so do not plan a holiday on one.
2. **Get an English family relation certificate (영문 가족관계증명서)** from [the family registry](https://efamily.scourt.go.kr). Whoever’s name it is issued in, check that it shows both child and parent.
3. **If no parent is going, add a parental authorisation.** It entrusts the child to the companion. Write it in English or Vietnamese, and have it notarised.
4. **Check whether you need an online pre-arrival form.** Accounts disagree on whether it is compulsory, so ask the embassy or your airline before you leave.

## Who is travelling?

| With the child | Papers |
| --- | --- |
| One or both parents | The English family relation certificate |
| Grandparents or another adult | The certificate, and the notarised authorisation |

One account says that notarising is optional. Ask both the embassy and the airline.

## Official sources

- [Vietnam e-visa](https://evisa.gov.vn)
- [Korean Embassy in Vietnam](https://overseas.mofa.go.kr/vn-ko/index.do)
- [Korean family registry](https://efamily.scourt.go.kr)

Compiled on ${COMPILED_ON}.`

export const vietnamWithChildren = {
  ...CATALOG.vietnamWithChildren,
  hashtags: ['베트남', '아이동반', '입국서류'],
  body,
  bodyEn,
}
