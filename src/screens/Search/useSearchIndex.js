import { useEffect, useState } from 'react';

import { useToast } from '../../components/feedback/ToastContext';
import { createSearchIndexer } from '../../domain/search/createSearchIndexer';
import { createTaskScheduler } from '../../domain/taskScheduler';
import { useServices } from '../../store/AppContext';
import { selectListedThemes } from '../../store/selectors';

/**
 * Indexes the collection in the background, before the first query is typed. Returns null until
 * that is done, and the previous index during a rebuild.
 */
export function useSearchIndex({ themes, placesByThemeId, fieldsByThemeId }) {
  const { clock } = useServices();
  const toast = useToast();
  const [buildIndex] = useState(createSearchIndexer);
  const [index, setIndex] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const listedThemes = selectListedThemes({ themes, placesByThemeId });

    buildIndex(
      { themes: listedThemes, placesByThemeId, fieldsByThemeId },
      createTaskScheduler(clock, signal),
    ).then(
      (nextIndex) => !signal.aborted && setIndex(nextIndex),
      (error) => !signal.aborted && toast.showError(error),
    );
    return () => controller.abort();
  }, [buildIndex, clock, fieldsByThemeId, placesByThemeId, themes, toast]);

  return index;
}
