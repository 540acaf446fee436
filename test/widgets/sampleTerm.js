import { SWATCHES } from '../../src/theme/tokens';
import { createWidgetData } from './widgetData';

const PROFESSORS = {
  kim: { en: 'Dr. Kim', ko: '김도현', colorHex: SWATCHES.blue },
  park: { en: 'Dr. Park', ko: '박서연', colorHex: SWATCHES.rose },
  seo: { en: 'Dr. Seo', ko: '서지훈', colorHex: SWATCHES.purple },
  han: { en: 'Dr. Han', ko: '한유진', colorHex: SWATCHES.teal },
  yoon: { en: 'Dr. Yoon', ko: '윤민재' },
  team: { en: 'Dr. Montgomery, Dr. Whitfield', ko: '남궁민수, 선우정아, 제갈현' },
};

const LONG_TITLES = [
  'Gastroenterology and hepatology overview',
  '소화기계 질환의 병태생리와 임상적 접근 및 간담췌 질환의 감별진단 총정리',
];
const LONG_EXAM_TITLES = [
  'Gastroenterology and hepatology exam III',
  '소화기계 질환의 병태생리와 임상적 접근 및 간담췌 질환 통합 중간 시험',
];

/** Each session is `[periodStart, periodEnd, englishTitle, koreanTitle, professorKey, kind]`. */
const SESSIONS_BY_DATE = {
  '2025-01-27': [
    [1, 2, 'Orientation', '오리엔테이션', 'yoon'],
    [3, 4, 'Cell injury', '세포 손상', 'kim'],
  ],
  '2025-01-29': [[1, 8, 'Lunar New Year', '설날', null, 'other']],
  '2025-01-31': [[1, 3, 'Inflammation', '염증', 'park']],
  '2025-03-10': [
    [1, 2, 'Drug metabolism', '약물의 대사와 배설', 'kim'],
    [3, 3, 'Cardiac cycle', '심장 주기', 'park'],
    [4, 4, 'ECG basics', '심전도 기초', 'park'],
    [5, 7, 'Thorax dissection lab', '가슴 해부 실습', 'han', 'practical'],
    [8, 8, 'Lab review', '실습 정리', 'yoon'],
  ],
  '2025-03-11': [
    [1, 1, 'Beta blockers', '베타 차단제', 'kim'],
    [2, 3, 'Heart failure', '심부전의 병태생리', 'seo'],
    [4, 4, 'Chest imaging', '흉부 영상', 'yoon'],
    [5, 6, 'PBL: chest pain', 'PBL 가슴 통증', 'seo', 'pbl'],
    [7, 8, 'Self-study', '자율학습', null, 'other'],
  ],
  '2025-03-12': [
    [1, 2, 'Valve disease', '판막 질환', 'seo'],
    [3, 4, 'Medical ethics', '의료윤리', 'yoon'],
    [5, 8, 'Histology lab', '순환계 조직 실습', 'han', 'practical'],
  ],
  '2025-03-13': [
    [1, 2, 'Diuretics', '이뇨제', 'kim'],
    [3, 3, 'Blood pressure', '혈압 조절', 'park'],
    [4, 4, 'Shock', '쇼크', 'yoon'],
    [5, 6, 'PBL: syncope', 'PBL 실신', null, 'pbl'],
    [7, 7, 'Block review', '총정리', 'kim'],
  ],
  '2025-03-14': [
    [1, 3, 'Pharmacology exam', '약리학 시험', null, 'exam'],
    [5, 6, 'Lung volumes', '호흡 역학', 'park'],
  ],
  '2025-03-17': [
    [1, 2, 'Gas exchange', '가스 교환', 'yoon'],
    [3, 4, 'PBL: cough', 'PBL 기침', 'seo', 'pbl'],
    [5, 7, 'Spirometry lab', '폐기능 검사 실습', 'han', 'practical'],
  ],
  '2025-03-18': [
    [1, 1, ...LONG_TITLES, 'team'],
    [2, 2, 'Asthma', '천식', 'park'],
    [3, 3, 'Pneumonia', '폐렴', 'seo'],
    [4, 4, 'Tuberculosis', '결핵', 'seo'],
    [5, 5, 'Lung cancer', '폐암', 'yoon'],
    [6, 6, 'Pleural disease', '흉막 질환', 'yoon'],
    [7, 7, 'Bronchodilators', '기관지 확장제', 'kim'],
    [8, 8, 'Sleep apnea', '수면 무호흡', 'park'],
    [9, 9, ...LONG_EXAM_TITLES, 'kim', 'exam'],
  ],
  '2025-03-19': [
    [1, 4, 'Anatomy lab A', '해부학 실습 A조', 'han', 'practical'],
    [1, 2, 'PBL: dyspnea', 'PBL 호흡곤란', null, 'pbl'],
    [5, 7, 'Suturing lab', '봉합 실습', null, 'practical'],
    [5, 7, 'Interviewing', '병력 청취', 'park'],
    [5, 6, 'Imaging', '영상의학', 'kim'],
  ],
  '2025-03-20': [
    [1, 3, ...LONG_TITLES, 'seo'],
    [11, 12, 'Evening seminar', '야간 세미나', 'yoon'],
  ],
  '2025-03-21': [
    [1, 2, 'Histology practical exam', '조직학 실습 시험', null, 'exam'],
    [5, 6, 'Physiology exam', '생리학 시험', null, 'exam'],
  ],
  '2025-03-22': [[1, 2, 'Make-up class', '보강', 'kim']],
  '2025-03-23': [[3, 4, 'Clinic visit', '의료 봉사', 'yoon']],
  '2025-04-01': [[1, 2, 'Course feedback', '과정 평가회', 'yoon']],
};

/** Returns widget data with a typical week (3/10), a crowded week of 12 periods (3/17) and an empty week (3/24). */
export function createSampleWidgetData({ language, textSize }) {
  const sessionFields = Object.entries(SESSIONS_BY_DATE).flatMap(([date, sessions]) =>
    sessions.map(([periodStart, periodEnd, en, ko, professorKey, kind = 'lecture']) => ({
      date,
      periodStart,
      periodEnd,
      kind,
      title: { en, ko }[language],
      professor: professorKey && PROFESSORS[professorKey][language],
    })),
  );
  const professorColors = Object.values(PROFESSORS)
    .filter((professor) => professor.colorHex)
    .map((professor) => ({ professor: professor[language], colorHex: professor.colorHex }));
  return createWidgetData(sessionFields, { professorColors, settings: { textSize }, language });
}
