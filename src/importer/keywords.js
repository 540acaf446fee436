// The importer's vocabulary. English keywords are lowercase. In a pattern, a space inside a keyword is optional.

function splitList(text) {
  return text.split(',').map((keyword) => keyword.trim());
}

// Grid structure

/** Indexed from Monday. */
export const WEEKDAY_NAMES = [
  splitList('월, 월요일, 月, mon, monday'),
  splitList('화, 화요일, 火, tue, tues, tuesday'),
  splitList('수, 수요일, 水, wed, weds, wednesday'),
  splitList('목, 목요일, 木, thu, thur, thurs, thursday'),
  splitList('금, 금요일, 金, fri, friday'),
  splitList('토, 토요일, 土, sat, saturday'),
  splitList('일, 일요일, 日, sun, sunday'),
];
export const MONTH_NAMES = splitList(`
  january, february, march, april, may, june, july, august, september, october, november, december
`);
export const PERIOD_WORDS = splitList('교시, 차시, 시한, period, session, hour, slot, p');
export const DAY_PARTS = splitList('오전, 오후, 야간, am, pm, morning, afternoon, evening');
export const MEALS = splitList(`
  점심, 점심 시간, 점심 식사, 중식, 중식 시간, 저녁 시간, 저녁, 저녁 식사, 석식, 식사, 식사 시간, 휴식, 휴식 시간,
  쉬는 시간, lunch, lunch break, lunch time, lunch hour, dinner, dinner break, break
`);
/** A cell that holds only one of these repeats the cell above it. NFKC turns ″ into ′′. */
export const DITTO_MARKS = splitList('〃, ", “, ”, ′′, 상동');
export const AXIS_CAPTIONS = splitList(
  '교시, 시간, 날짜, 일자, 요일, 구분, 주, 주차, 과목, period, time, date, day, week',
);
/** Captions of columns that describe the session to their left. */
export const DETAIL_CAPTIONS = splitList(`
  교수, 교수명, 담당, 담당 교수, 담당자, 강사, 강의자, 교원, 담당 교원, 소속, 강의실, 장소, 주제, 내용, 유형,
  강의 주제, 강의 제목, 강의 내용, 수업 주제, 수업 내용, 수업 유형,
  professor, instructor, lecturer, faculty, room, location, venue, topic
`);
export const NOTE_LABELS = splitList(`
  범례, 비고, 참고, 주의, 유의 사항, 공지, 안내, 장소, 강의실, 준비물, 과제, 범위, 시험 범위, 교재, legend, key, note,
  notes, remarks, room, location, venue, reading
`);

// Kinds

/** Matched anywhere in a word. */
export const EXAM_TERMS = splitList('시험, 땡시, 수행평가, 모의평가, 모의 고사, 실습 고사');
/** Matched only at the end of a word: 재시 is a resit and 재시도 is a retry. */
export const KOREAN_EXAM_WORDS = splitList('재시, 삼시, 본시, 재고사, 기종평, 임종평, 실습평가, 수기평가, 술기평가');
export const ENGLISH_EXAM_WORDS = splitList(`
  exam, exams, test, retest, resit, midterm, midterms, mid-term, midterm exam, mid-term exam, finals, final examination,
  written examination, practical examination, block examination, course examination, module examination,
  comprehensive examination, makeup examination, re-examination, summative assessment, formative assessment
`);
/** "Examination" alone is clinical, and is an exam term after one of these. */
export const DISCIPLINE_ENDINGS = splitList('anatomy, chemistry, ology');
/** These are exam terms after an ordinal such as 1차, or after one of ASSESSMENT_QUALIFIERS. */
export const ASSESSMENT_NOUNS = splitList('평가, 고사, 테스트');
export const ASSESSMENT_QUALIFIERS = splitList(`
  중간, 기말, 과정말, 최종, 졸업, 수시, 정기, 총괄, 종합, 총합, 형성, 지필, 필기, 실기, 구술, 쪽지, 단원, 블록, 성취도
`);
/** A final 평가 is an exam term after one of these. */
export const ASSESSED_ACTIVITIES = splitList('실습, 수기, 술기, 의학');
export const CLINICAL_SKILL_FORMATS = splitList('osce, cpx');
/** Anywhere after an exam term, these make the session one about the exam. */
export const REVIEW_TERMS = splitList('리뷰, 피드백, 해설, 풀이, 강평, review, feedback, debrief');
/** These do so only directly after it. */
export const EXAM_TOPICS = splitList(`
  준비, 대비, 공부, 안내, 공고, 원서, 설명회, 오리엔테이션, 범위 제외, 범위 아님, 문항 개발, 결과 발표, 결과 확인,
  결과 면담, 복기, 검토, 성적 확인, 성적 공지, 성적 발표, 성적 열람, 대상자 발표, 이의 신청, 없음, 취소, prep,
  preparation, revision, orientation, briefing, technique, results, q&a, cancelled
`);
export const CONJUNCTIONS = [...splitList('및, &, +, /, ·'), ','];
export const CONJUNCTION_WORDS = splitList('and, then, with, 후, 과, 와');
/** Phrases that contain a keyword of some kind and are not of that kind. */
export const EXCLUDED_PHRASES = splitList(`
  임상 시험, 1상 시험, 2상 시험, 3상 시험, 대조 시험, 비교 시험, 동등성 시험, 안정성 시험, 독성시험, 동물시험, 시험관,
  시험법, 시험적, 시험 불안, 부하 시험, 유발 시험, 단자 시험, 첩포 시험, 반응시험, 피부 반응 시험, 교차 시험, 적합 시험,
  감수성 시험, 간기능 시험, 폐기능 시험, 억제 시험, 자극 시험, 제한 시험, 기립경 시험, 쿰스 시험, 부재시, 존재시,
  중재시, 화재시, 환자 1차 평가, 환자의 1차 평가, 환자 2차 평가, 환자의 2차 평가, 노인 종합 평가, 강의평가, 수업평가,
  동료 평가, 만족도 평가, 증례 리뷰, 논문 리뷰, 저널 리뷰, 예방학, 처방학, 시험장, cbt 시험실, 실습실, 실습동, pbl실,
  pbl 룸, pbl room, exam hall, exam room, test-taking, test tube, test probability, test of significance, case review,
  systematic review, holiday heart, drug holiday
`);
/** Before "exam" or "test", these name a clinical or statistical procedure. */
export const PROCEDURE_QUALIFIERS = splitList(`
  physical, neurologic, neurological, mental status, mental state, pelvic, breast, rectal, abdominal, eye, fundus,
  fundoscopic, cranial nerve, knee, shoulder, newborn, bedside
`);
/** These do so only before "test": a "Blood Exam" ends a block on blood. */
export const TEST_QUALIFIERS = splitList(`
  blood, skin, urine, stool, breath, sweat, pregnancy, genetic, antibody, drug, antigen, allergy, patch, prick, pap,
  pcr, coombs, tuberculin, hearing, vision, exercise, treadmill, tilt, walk, stress, tolerance, challenge,
  provocation, stimulation, suppression, susceptibility, sensitivity, laboratory, diagnostic, screening,
  liver function, lung function, pulmonary function, kidney function, renal function, thyroid function,
  autonomic function, platelet function, serologic, point-of-care, tilt table, apnea, allen, ames, rinne, romberg,
  schilling, weber, t, z, whitney u, chi-square, chi-squared, exact, rank, hypothesis, statistical
`);
export const NO_CLASS_TERMS = splitList('휴강, 공휴일, 자율 학습, 자기 주도 학습, 자가 학습, 개교 기념, 재량 휴업');
/** Matched only at the end of a word: 신정 is a holiday and 신정맥 is a vein. */
export const NO_CLASS_WORDS = splitList(`
  신정, 설날, 구정, 연휴, 삼일절, 3.1절, 3·1절, 근로자의 날, 노동절, 어린이 날, 석가 탄신일, 부처님 오신 날, 현충일,
  제헌절, 광복절, 추석, 개천절, 한글날, 성탄절, 크리스마스, 선거, 선거일, 휴일, 휴무, 휴업, 방학, 자습, 수업 없음,
  holiday, holidays, vacation, self-study, self study, self-directed learning, independent study, no class,
  no classes, spring break, summer break, fall break, winter break, christmas, thanksgiving, chuseok, new year's day
`);
export const PRACTICAL_TERMS = splitList('실습, practical');
export const PBL_TERMS = splitList(
  'pbl, 문제 바탕 학습, 문제 중심 학습, problem-based learning, problem based learning',
);

// Professors and rooms

export const PROFESSOR_LABELS = splitList(`
  담당 교수, 책임 교수, 담당, 교수, 교수명, 강사, 강의자, 튜터, professor, prof, instructor, lecturer, faculty, tutor,
  speaker
`);
export const KOREAN_HONORIFICS = splitList('교수, 교수님, 선생님, 박사, 강사, 원장, 전임의, pf');
export const LATIN_HONORIFICS = splitList('dr, prof, professor, mr, mrs');
export const DEPARTMENT_ENDINGS = splitList('과, 학, 교실, 병원, 센터, 대학교, 연구소, 조교수, 부교수');
export const ROOM_ENDINGS = splitList(`
  강의실, 실습실, 실험실, 세미나실, 회의실, 토의실, 컴퓨터실, 전산실, 시험장, 고사장, 강당, 의학관, 본관, 별관, 신관,
  회관, 강의동, 실습동, 시험실, 센터, 홀, 룸, cbt실, pbl실
`);
export const ROOM_WORDS = splitList('room, rm, classroom, hall, auditorium, theater, theatre, building, bldg, zoom');
/** A line that ends in one of these continues on the next line. */
export const CONTINUATION_WORDS = splitList('및, &, and, of, the, in, to, for');

export const COMMON_SURNAMES = [...'김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남노하곽차'];
export const OTHER_SURNAMES = [
  ...'심성주우구민진나지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부가',
  ...'복태목형피두감음빈동온호범좌팽승간상갈시단견당화창옹순빙종풍계림리렴로룡매초판포필돈묵',
];
export const COMPOUND_SURNAMES = splitList('남궁, 황보, 제갈, 선우, 독고, 사공, 서문, 동방');
export const GIVEN_NAME_SYLLABLES = [
  ...'가갑강건걸겸결경계고곤관광교구국군권귀규균그근금기길꽃나난날남내노누늘니다단달담대덕도돈동두득든들라락란람랑래',
  ...'량려련렬령례로록롱룡루류륜률름리린림마만명모목무묵문미민바배백범별병보복본봄봉부비빈빛사산삼상새샘생서석선설섭',
  ...'성세소솔송수숙순술슬승시식신실심아안애야양어언엄업여연열엽영예오옥온완요용우욱운웅원월위유윤율으은을음의이익인',
  ...'일임자잔장재전정제조종주준중지진찬창채천철청초총춘충치태택평표풍필하학한항해행향헌혁현협형혜호홍화환황회효후훈',
  ...'휘휴흠흥희낙녕롬왕융응칠쾌탁훤흔',
];
/** Words of a timetable that have the form of a Korean name. */
export const NON_NAME_WORDS = splitList(`
  소아, 성인, 노인, 남성, 여성, 태아, 유아, 모성, 신생아, 임신, 노화, 성장, 심장, 신장, 소장, 위장, 위장관, 간담도,
  부신, 소화, 소화기, 소화관, 순환, 순환기, 신경, 정신, 감각, 감각기, 상지, 하지, 안구, 안면, 구강, 인두, 기도, 기관,
  기관지, 고환, 방광, 유방, 전립선, 갑상선, 경부, 두부, 두경부, 복부, 피부, 조직, 유전, 유전자, 유전체, 염색체, 종양,
  양성, 음성, 진단, 진찰, 문진, 임상, 기초, 기본, 심화, 정상, 이상, 정리, 정의, 원리, 원인, 기전, 구조, 인체, 신체,
  윤리, 심리, 인문, 사회, 연구, 소개, 이해, 강의, 강연, 공강, 공지, 공통, 전체, 전공, 선택, 필수, 필기, 구술, 구두,
  종합, 최종, 기말, 오전, 오후, 미정, 예정, 추후, 변경, 추가, 연기, 유지, 종강, 시작, 정규, 조별, 조교, 원장, 강사,
  선생님, 서울, 부산, 원주, 천안, 안산, 안암, 구로, 신촌, 강남, 현장, 온라인, 오프라인, 동영상, 원격, 화상, 손상,
  심전도, 고혈압, 부정맥, 황달, 복수, 부종, 변비, 설사, 구토, 기침, 장애, 마취, 봉합, 채혈, 주사, 이식, 장기, 장기이식,
  백신, 기생충, 진균, 원충, 방사선, 초음파, 전해질, 지질, 지방, 호르몬, 백혈구, 임파선, 송과선, 손목, 하악, 상완, 전완,
  연수, 위생, 안전, 예방, 가정, 인지, 기분, 정서, 성찰, 사례, 봉사, 진로, 소통, 지도, 전이, 진화, 배아, 정자, 유산,
  고령, 한의학, 방문, 제한, 허혈, 이명, 고열, 오심, 서맥, 상주, 전신, 국소, 장소, 주제, 주간, 조기, 초기, 시간, 유도,
  주임, 허리, 이뇨제, 조영제, 강심제, 진정제, 제산제, 지사제, 조산, 조산아, 백내장, 천식, 심정지, 사시, 오십견, 전공의,
  전문의, 신장학, 심장학, 심실, 심근, 심음, 심주기, 인대, 성대, 편도, 피지선, 유선, 신우, 양수, 배란, 피임, 임산부,
  모유, 이유식, 소아기, 사춘기, 주산기, 시야, 현훈, 장폐색, 장중첩, 간이식, 신이식, 신결석, 복강, 공황, 경련, 신경총,
  반사, 배설, 연하, 유전형, 표현형, 전사, 복제, 변이, 염기, 인산화, 선충, 조충, 구균, 간균, 추정, 표본, 금연, 음주,
  국시, 임종, 안락사, 인권, 문제, 설문, 주관식, 서술형, 상부, 하부, 신입생, 예배, 도서관, 배양, 표지자, 창상, 정맥류,
  육아종, 기형, 조모임, 조편성, 마무리, 노트북, 예비, 예비일, 강평
`);
export const NON_NAME_ENDINGS = splitList(`
  론, 골, 물, 염, 증, 암, 법, 과, 팀, 반, 층, 뼈, 병, 통, 막, 액, 계, 질, 적, 및, 와, 형성, 의학, 리학, 과학, 전학,
  직학, 경학, 역학, 화학, 부학, 물학, 반응, 양학, 계학, 문학, 방학, 견학, 수술, 시술, 식술, 합술, 영술, 검사, 치료,
  질환, 신경, 세포, 관절, 동맥, 정맥, 혈관, 생리, 병리, 약리, 윤리, 해부, 기능, 구조, 대사, 장애, 부전, 마비, 효소,
  환자, 학생, 활동, 년기, 반기, 반부, 회관, 구실, 요약, 정리, 개요, 입문, 시험, 고사, 평가, 재시, 실습, 학습, 연습,
  수업, 강의, 특강, 보강, 휴강, 교육, 발표, 토론, 토의, 상담, 면담, 리뷰, 풀이, 해설, 휴일, 학년, 강당, 의실, 교실,
  교수, 박사, 강사, 원장
`);
export const ROMANIZED_SURNAMES = splitList(`
  kim, lee, yi, park, choi, jung, jeong, chung, kang, cho, jo, yoon, yun, jang, chang, lim, han, oh, seo, suh, shin,
  kwon, hwang, ahn, song, ryu, yoo, jeon, hong, ko, moon, yang, bae, baek
`);
export const NAME_PARTICLES = splitList('van, von, de, del, der, den, da, di, la, le, al, bin');
export const NON_NAME_LATIN_WORDS = splitList(`
  exam, test, quiz, midterm, final, review, feedback, lab, practical, lecture, seminar, tutorial, workshop, case,
  cases, study, group, team, part, unit, block, week, day, module, chapter, online, video, optional, required,
  mandatory, makeup, retake, cancelled, canceled, continued, holiday, staff, faculty, guest, all, tba, tbd, pbl,
  intro, overview, summary, basic, advanced, general, clinical, medical, medicine, surgery, health, care, skills,
  research, patient, adult, child, acute, chronic, upper, lower, limb, head, neck, back, thorax, abdomen, pelvis,
  spine, heart, lung, liver, kidney, brain, bone, bones, muscle, muscles, nerve, nerves, blood, skin, eye, ear, knee,
  cell, cells, tissue, system, systems, cycle, renal, cardiac, disease, diseases, disorder, disorders, failure,
  syndrome, cancer, tumor, trauma, injury, shock, pain, fever, asthma, diabetes, stroke, drugs, imaging, learning,
  training, reading, written, oral, theory, practice, principles, methods, rounds, club, self-study, break, plexus,
  artery, arteries, vein, veins, gland, glands, joint, joints, tract, cavity, wall, cord, acid, acids, balance
`);
export const NON_NAME_LATIN_ENDINGS = splitList(`
  ology, tomy, tion, tions, sion, itis, osis, emia, thmia, pathy, graphy, scopy, therapy, iatry, istry, ics, ism,
  ment, vascular, atory, ical, unity
`);
