import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLocalValue } from '../../hooks/useLocalValue';
import { editRecord } from '../../redux/records';
import { BROWSE_SORT_KEY, selectKnownPriorityIds } from '../../redux/searchSelectors';
import { QuizQuestions } from './QuizQuestions';
import { QuizResult } from './QuizResult';

/** Opens on the result when the quiz has been taken. */
export function QuizScreen({ navigation }) {
  const dispatch = useDispatch();
  const priorityIds = useSelector(selectKnownPriorityIds);
  const [, setBrowseSort] = useLocalValue(BROWSE_SORT_KEY);
  const [isAnswering, setIsAnswering] = useState(priorityIds.length === 0);

  function savePriorities(quizPriorities) {
    dispatch(editRecord({ entity: 'preferences', key: 'current', fields: { quizPriorities } }));
    setBrowseSort(null);
    setIsAnswering(false);
  }

  function showBestMatches() {
    setBrowseSort(null);
    navigation.popTo('Tabs', { screen: 'Homes', params: { view: 'browse' } });
  }

  if (isAnswering) return <QuizQuestions onFinish={savePriorities} />;
  return (
    <QuizResult
      priorityIds={priorityIds}
      onRetake={() => setIsAnswering(true)}
      onShowHomes={showBestMatches}
    />
  );
}
