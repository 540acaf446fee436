import { parseCell } from '../../../test/importer/sheets';

describe('professor', () => {
  test.each([
    '생리학\n(한가람)',
    '생리학(한가람)',
    '생리학 [한가람]',
    '생리학\n한가람',
    '생리학-한가람',
    '생리학 - 한가람',
    '생리학_한가람',
    '생리학 한가람 교수',
    '생리학\n(한가람교수)',
    '생리학\n한가람 교수님',
    '생리학\n담당교수: 한가람',
    '생리학 (담당교수: 한가람)',
    '생리학\n( 담당교수 : 한가람 )',
    '생리학\n(한가람, 내과)',
    '생리학\n(한가람 OB/GYN)',
    '생리학\n한가람(내과)',
    '생리학\n(소화기내과 한가람)',
    '생리학\n(내과, 한가람)',
    '생리학\n(내과-한가람)',
    '생리학\n(한가람, 서도하 외 2명)',
    '생리학\n(한가람 외 2명)',
    '생리학\n(한 가 람)',
    '생리학\n(한가람) 301호',
    '생리학\n한가람/301호',
    '생리학\n(한가람)\n의학관 204호',
    '생리학\n한가람\n(제2강의실)',
    '생리학\n(한가람)\n필기3: 오누리/신보늬',
    '생리학\n(한가람)\n필기3-2(요약): 오누리/신보늬',
    '생리학\n(한가람)\n(2)',
    '(기능-강의) 생리학-한가람',
    '  생리학 \r\n\r\n（한가람）\u200b',
    '생리학\n(한가람)'.normalize('NFD'),
  ])('reads %j as 생리학 by 한가람', (text) => {
    expect(parseCell(text)).toMatchObject({ title: '생리학', professor: '한가람' });
  });

  test.each([
    '김결',
    '남궁도담',
    '박하늘별',
    '탁재훈',
    '성도탁',
    '묵하람',
    '이하람B',
    '김교수',
    'Kim',
    'Dr. Lee',
    'J. Ashgrove',
    "Nora O'Brien",
    'NORA WHITLOCK',
    'Anna van Dijk',
  ])('keeps the name %s as typed', (name) => {
    expect(parseCell(`Physiology\n(${name})`).professor).toBe(name);
  });

  test.each([
    '외상 (2)',
    '기록 쓰기 (301호)',
    '탈수 교정(소아)',
    '둔상(흉부, 복부)',
    '대사 이상(OTC 등)',
    '간-신장',
    '호흡기-천식',
    '소화기 (간부전)',
    '머리뼈 (하악골)',
    '특강 (전공의)',
    '인터루킨-6',
    '(한가람)',
    '면담 (지도교수)',
    '심부전 (Heart Failure)',
    '늑막 (Pleura)',
    'Acid-Base Buffers',
    'Arrhythmia (ECG)',
    'Anatomy (Room 301)',
  ])('finds no name in %j', (text) => {
    expect(parseCell(text)).toMatchObject({ title: text, professor: null });
  });
});

describe('title', () => {
  test.each([
    ['체액생리\n총괄평가', '체액생리 총괄평가'],
    ['체액생리\n피드백', '체액생리 피드백'],
    ['근골격\n정형외과', '근골격 정형외과'],
    ['Anatomy\nUpper Limb', 'Anatomy Upper Limb'],
    ['Anatomy of the\nOrbit', 'Anatomy of the Orbit'],
    ['통증의 전달과\n하행 억제\n(노하람)', '통증의 전달과 하행 억제'],
    ['관절 촉진 (발목)\n(류시온)', '관절 촉진 (발목)'],
    ['기말고사\n(301호)', '기말고사'],
    ['PBL\n기록1: 오누리/신보늬', 'PBL'],
    ['[구조] 발바닥의 층', '발바닥의 층'],
    ['(학생회 투표)', '(학생회 투표)'],
    ['1:1 면담', '1:1 면담'],
  ])('of %j is %j', (text, title) => {
    expect(parseCell(text).title).toBe(title);
  });
});

test('keeps the raw text unchanged except for CRLF', () => {
  expect(parseCell(' 생리학  Ⅱ\r\n（한가람）').rawText).toBe(' 생리학  Ⅱ\n（한가람）');
});
