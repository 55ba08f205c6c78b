import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { isTermPageKey, type TermPageKey } from '../../model/termPageKey';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { TermPage } from './TermPage';
import { TermPicker } from './TermPicker';

/** Changes the page in place, so that Back still returns to the screen that opened the first one. */
function selectTerm(key: TermPageKey): void {
  router.setParams({ key });
}

export function TermScreen(): ReactElement {
  const { key } = useLocalSearchParams();
  if (isTermPageKey(key)) return <TermPage key={key} term={key} onSelectTerm={selectTerm} />;
  return (
    <NotFoundScreen kind="term">
      <TermPicker onSelect={selectTerm} />
    </NotFoundScreen>
  );
}
