import { useEffect } from 'react';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { ImportReview } from '../components/import/ImportReview';
import { useData } from '../context/DataContext';
import { useTranslator } from '../i18n/TranslatorContext';

export function ImportReviewScreen({ navigation, route }) {
  const { getText } = useTranslator();
  const { timetable } = useData();
  const { file, importId } = route.params;
  const isSaved = timetable?.importRecord.id === importId;

  // On a first import, the Tabs route exists only after the saved timetable has rendered.
  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', { screen: 'Week' });
  }, [isSaved, navigation]);

  return (
    <Screen>
      <StackHeader title={getText('review.title')} action="close" onPress={navigation.goBack} />
      <ImportReview key={importId} file={file} importId={importId} onCancel={navigation.goBack} />
    </Screen>
  );
}
