import { useEffect } from 'react';

import { useOpenFiles } from '../hooks/useOpenFiles';
import { useServices } from '../store/AppContext';

/** Opens the files that the system hands to the app, above whatever screen is showing. */
export function IncomingFileHandler() {
  const { incomingFiles } = useServices();
  const { openFiles } = useOpenFiles();

  useEffect(() => incomingFiles.subscribe((file) => openFiles([file])), [incomingFiles, openFiles]);

  return null;
}
