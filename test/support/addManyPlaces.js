import { randomUUID } from 'node:crypto';

import { writePlace } from '../../src/store/placeActions';

/** Saves `placeCount` places in one transaction. `getChanges(index)` gives the fields of each. */
export function addManyPlaces({ database }, theme, placeCount, getChanges = () => ({})) {
  return database.transact((transaction) => {
    for (let index = 0; index < placeCount; index++) {
      const changes = { themeId: theme.id, name: `Place ${index}`, ...getChanges(index) };
      writePlace(transaction, { id: randomUUID(), changes });
    }
  });
}
