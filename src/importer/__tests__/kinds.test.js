import { parseCell } from '../../../test/importer/sheets';
import { classifyNonExamCell } from '../classifyNonExamCell';

describe.each([
  [
    'an exam term',
    'exam',
    [
      '생리학 시험',
      '생리학2차시험',
      '중간고사',
      '기 말 고 사',
      '모의고사',
      '총괄평가2',
      '종합평가',
      '형성 평가',
      '중간평가',
      '기말평가',
      '생리학 1차 평가',
      '골학 땡시',
      '생리학 (재시)',
      '인체기능시험',
      'BLOCK 3 EXAM',
      'Exam1',
      'Unit test 2',
      'Midterm',
      'Final Examination',
      'Structure and Function Test',
      'Blood Exam',
    ],
  ],
  [
    'an exam term outside the title',
    'exam',
    [
      '(구조-시험) 다리-한가람',
      '생리학\n(한가람)\n중간 시험',
      '생리학\n(한가람, 재시험)',
      '생리학\n중간고사 301호',
      '생리학\n1차 시험: 신경계',
      '생리학\n비고: 쪽지시험',
      '중간고사\n안내: 계산기 지참',
    ],
  ],
  ['a final 평가', 'exam', ['채혈 실습 평가', '임상수기평가(2)', '예방의학 평가 1', 'OSCE 평가', 'CPX 복통 평가']],
  [
    'an exam with its review',
    'exam',
    [
      '시험 및 해설',
      '시험/해설',
      '시험 후 풀이',
      '평가 및 피드백',
      '기말고사 (해설 포함)',
      '1차 시험 해설 및 2차 시험',
      'Exam and review',
      'Exam + feedback',
      'Review & exam',
    ],
  ],
  ['an exam of another kind', 'exam', ['골학 실습시험', 'PBL 총괄평가', 'Anatomy Practical Exam', '임상시험 기말고사']],
  [
    'an exam term as a subject',
    'lecture',
    [
      '백신 임상시험',
      '임상 시험의 윤리',
      '시험관 아기',
      '운동 부하 시험',
      '중재시술',
      '재시도',
      '외상 환자의 1차 평가',
      'Physical Exam of the Knee',
      'Liver Function Test',
      'Paired t-test',
      'Intestine',
      'Testis',
      'Worked Examples',
    ],
  ],
  [
    'a session about an exam',
    'lecture',
    [
      '시험 리뷰',
      '총괄평가\n피드백',
      '중간고사 해설',
      '종합평가 문제풀이',
      '시험 해설 및 피드백',
      '기말고사 대비',
      'Exam 1 & 2 Review',
      'Review for Exam',
      'Review: Midterm',
    ],
  ],
  ['no exam term', 'lecture', ['낙상 위험 평가', '의학 평가 방법', 'CPX 귀울림', 'OSCE', 'Quiz']],
  [
    'a keyword in a room or a note',
    'lecture',
    [
      '생리학\n(한가람)\n제2실습실',
      '생리학\n실습1: 오누리/신보늬',
      '생리학\n시험범위: 1-3장',
      'Anatomy\n(Kim)\nExam Hall',
    ],
  ],
  ['a keyword inside another word', 'lecture', ['신정맥 혈전', '예방학 개론', 'Lab Values', 'Stages of Labor']],
  [
    'no class',
    'other',
    [
      '추석연휴',
      '대체 공휴일',
      '어린이날',
      '부처님오신날',
      '3·1절',
      '신정',
      '여름방학',
      '자율학습',
      '채혈 실습 휴강',
      'Self-study',
      'Public Holiday',
      'Vacation',
    ],
  ],
  [
    'a practical',
    'practical',
    [
      '채혈 실습',
      '(기능-실습)폐활량',
      'PBL 연계 실습',
      'Suturing Practical',
      'Microscopy Lab',
      'Histology lab 2\n(Kim)',
    ],
  ],
  ['PBL', 'pbl', ['PBL 증례 4', '두통pbl3회', '문제바탕학습']],
])('a cell with %s', (_, kind, texts) => {
  test.each(texts)(`is of kind ${kind}: %j`, (text) => {
    expect(parseCell(text).kind).toBe(kind);
  });
});

test.each([
  ['생리학 시험', 'lecture'],
  ['골학 실습시험', 'practical'],
  ['PBL 총괄평가', 'pbl'],
  ['시험 기간 휴강', 'other'],
  ['생리학 시험\n제2실습실', 'lecture'],
])('classifyNonExamCell(%j) is %s', (rawText, kind) => {
  expect(classifyNonExamCell(rawText)).toBe(kind);
});
