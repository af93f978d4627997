import { useEffect, useState } from 'react';
import { useApp } from '../../store/AppContext';
import { readReceivedPlace, releaseReceivedPlace } from '../../store/spotImportActions';

/** Reads the `.spot` file at `uri`. Returns `{receivedPlace, error}`, both absent while reading. */
export function useReceivedPlace(uri) {
  const app = useApp();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const reading = readReceivedPlace(app, uri);
    reading.then(
      (receivedPlace) => isCurrent && setResult({ uri, receivedPlace }),
      (error) => isCurrent && setResult({ uri, error }),
    );

    return () => {
      isCurrent = false;
      // A read error has been shown already, and the system empties the cache if this fails.
      reading.then((receivedPlace) => releaseReceivedPlace(app, receivedPlace)).catch(() => {});
    };
  }, [app, uri]);

  return result?.uri === uri ? result : {};
}
