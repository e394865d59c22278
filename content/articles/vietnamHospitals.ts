import { CATALOG, COMPILED_ON } from './catalog'

const body = `베트남에서는 보험이 있어도 병원비를 먼저 내는 경우가 많고, 공립병원에서는 베트남어만 통할 때가 많아요.

## 먼저 할 일

> **위급하면 구급차 [115](tel:115)에 전화하세요.** 경찰은 [113](tel:113), 소방은 [114](tel:114)이고 [112](tel:112)로 걸어도 연결돼요. 구급차는 늦게 올 수 있어요.

## 병원에 갈 때

1. **보험사에 바로 전화해요.** 청구할 때 진단서와 세부 영수증 같은 서류가 필요한지도 물어보세요.
2. **병원을 골라요.** 대체로 사립병원이 나아요. 어려운 치료는 다른 나라로 옮겨야 할 수도 있어요.
3. **통역을 청해요.** 영사안전콜센터가 24시간 베트남어 통역을 도와줘요. 한국어로 의사의 조언을 듣는 전화 상담도 있으니 함께 물어보세요.
4. **병원비를 낼 준비를 해요.** 보통 진료 전에 받아요.

## 약국에서는

도시의 약국에는 약이 잘 갖춰져 있고, 처방약도 처방전 없이 파는 일이 많아요. 그래도 먼저 의사와 상의하고, 사용 기한을 확인하세요.

## 이럴 때는 서두르세요

- **뎅기열이 의심되면** 파라세타몰(아세트아미노펜)을 쓰고, 이부프로펜과 아스피린은 피하세요.
- **심한 복통, 멈추지 않는 구토, 출혈이 있으면** 바로 병원에 가세요. 열이 내린 뒤에 나타나는 일이 많아요.
- **동물에게 물렸다면** 상처를 어떻게 씻을지, 광견병 치료가 필요한지 곧바로 의료진에게 확인하세요.

## 떠나기 전에

- 4~6주 전에 여행자 클리닉에 들러 홍역을 비롯한 기본 예방접종을 확인해요.
- 늘 먹는 약은 원래 포장 그대로, 성분명이 적힌 의사 소견서와 함께 가져가요.

2025년 9월에 긴급 번호를 하나로 합치자는 안이 나왔는데, 그 결과는 확인하지 못했어요.

## 공식 안내

- [소방청 119](https://www.119.go.kr)
- [질병관리청](https://www.kdca.go.kr)
- [미국 CDC: 베트남 여행 건강 정보](https://wwwnc.cdc.gov/travel/destinations/traveler/none/vietnam)

자료를 정리한 날: ${COMPILED_ON}`

const bodyEn = `Hospitals in Vietnam usually want payment up front, even from insured patients, and staff in public ones often speak only Vietnamese.

## Do this first

> **In an emergency, call an ambulance on [115](tel:115).** Police is [113](tel:113) and fire [114](tel:114); [112](tel:112) connects to them all. Ambulances can be slow.

## Going to hospital

1. **Call your insurer at once.** Ask which papers a claim needs, such as the diagnosis and itemised receipts.
2. **Choose a hospital.** Private care is generally better. Complex cases may need evacuation abroad.
3. **Ask for an interpreter.** Korea’s consular safety call centre interprets Vietnamese at all hours. Ask it about a doctor’s advice in Korean by phone, too.
4. **Be ready to pay** before you are treated.

## At the pharmacy

City pharmacies are well stocked, and sell many prescription drugs freely. Get medical advice first all the same, and check expiry dates.

## When not to wait

- **If dengue is possible,** use paracetamol. Avoid ibuprofen and aspirin.
- **Severe belly pain, constant vomiting or bleeding** need care at once. They often come after the fever falls.
- **After an animal bite,** ask a doctor straight away how to wash the wound and whether you need rabies care.

## Before you leave

- See a travel clinic four to six weeks ahead, and check routine vaccines, including measles.
- Bring regular medicines in their original packs, with a doctor’s letter that gives their generic names.

Merging the emergency numbers into one was proposed in September 2025. We do not know the outcome.

## Official sources

- [Korea’s National Fire Agency: 119](https://www.119.go.kr)
- [Korea Disease Control and Prevention Agency](https://www.kdca.go.kr)
- [US CDC: health advice for Vietnam](https://wwwnc.cdc.gov/travel/destinations/traveler/none/vietnam)

Compiled on ${COMPILED_ON}.`

export const vietnamHospitals = {
  ...CATALOG.vietnamHospitals,
  hashtags: ['베트남', '병원', '약국'],
  body,
  bodyEn,
}
