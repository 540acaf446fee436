import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useData } from '../../context/DataContext';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findProfessorColor, listProfessors } from '../../timetable/professors';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { TextSizeRow } from './TextSizeRow';

export function TimetableSection({ onSettingsChange }) {
  const navigation = useNavigation();
  const { getText } = useTranslator();
  const { timetable, professorColors, settings } = useData();
  const professors = useMemo(() => listProfessors(timetable.sessions), [timetable]);
  const professorCount = professors.length;
  const coloredCount = professors.filter(({ name }) => findProfessorColor(professorColors, name)).length;

  return (
    <Section title={getText('settings.timetableSection')}>
      <RowGroup>
        <TextSizeRow textSize={settings.textSize} onChange={(textSize) => onSettingsChange({ textSize })} />
        <SwitchRow
          icon="user"
          title={getText('settings.showProfessor')}
          isOn={settings.showProfessor}
          onChange={(showProfessor) => onSettingsChange({ showProfessor })}
        />
        <LinkRow
          icon="palette"
          title={getText('professorColors.title')}
          value={professorCount > 0 && getText('settings.coloredCount', { coloredCount, professorCount })}
          onPress={() => navigation.navigate('ProfessorColors')}
        />
      </RowGroup>
    </Section>
  );
}
