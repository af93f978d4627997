import { act, screen } from '@testing-library/react-native';

import { readFieldValue } from '../../../src/domain/fieldValues';
import { createDraft } from '../../../src/domain/placeDraft';
import { discardDraft, saveDraft } from '../../../src/store/draftActions';
import { savePlace } from '../../../src/store/placeActions';
import { deleteTheme } from '../../../src/store/themeActions';
import { getCollection, getPlace } from '../../support/factories';
import { openNewPlaceForm, openPlaceForm } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';
import { createSimulation } from '../../support/sync/createSimulation';
import { editPlace, stopApp } from '../../support/sync/devices';

let simulation;
let tablet;
let theme;
let place;

/** Runs past the editor's autosave, and lets both devices sync. */
const advancePastAutosave = () => act(() => simulation.clock.advanceTime(2500));
const getTabletDraft = () => [...getCollection(tablet).draftById.values()][0];

// The phone is rendered, and the tablet runs without its interface.
beforeEach(async () => {
  simulation = createSimulation();
  const pair = await simulation.startSyncedPair();
  ({ tablet, theme, place } = pair);
  stopApp(pair.phone);
  await renderApp(pair.phone.services);
  await advancePastAutosave();
});

describe('while a place is open in the editor', () => {
  beforeEach(() => openPlaceForm('Cafés', 'Fábrica'));

  async function editNotesOnBothDevices() {
    await enterText('Notes', 'From the phone');
    await editPlace(tablet, place.id, { notesMarkdown: 'From the tablet' });
    await advancePastAutosave();
  }

  test('a change saved elsewhere appears beside the typed input', async () => {
    await enterText('Notes', 'Quiet');
    await editPlace(tablet, place.id, { name: 'Renamed' });
    await advancePastAutosave();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Quiet');
    expect(screen.queryByText(/Another device changed/)).toBeNull();
  });

  test('a change to the same input is named, and the typed text stays', async () => {
    await editNotesOnBothDevices();

    expect(screen.getByText(/Another device changed “Notes” too/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the phone');
  });

  test('"Use its version" takes the text of the other device', async () => {
    await editNotesOnBothDevices();
    await press('Use its version');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the tablet');
  });

  test('a typed value is not hidden by a move made elsewhere', async () => {
    await enterText('Order', 'Cortado');
    await editPlace(tablet, place.id, { themeId: '00000000-0000-4000-8000-000000000000' });
    await advancePastAutosave();

    expect(screen.getByLabelText('Order')).toHaveDisplayValue('Cortado');
  });

  test('closing without changes leaves the draft of another device alone', async () => {
    await enterText('Notes', 'Typed');
    await advancePastAutosave();
    await enterText('Notes', '');
    await saveDraft(tablet, createDraft({ id: place.id, isNewPlace: false }, { name: 'Other' }));
    await advancePastAutosave();
    await press('Close');
    await advancePastAutosave();

    expect(getTabletDraft()).toMatchObject({ formJson: '{"name":"Other"}' });
  });
});

describe('while a new place is open in the editor', () => {
  let draft;

  beforeEach(async () => {
    await openNewPlaceForm('Cafés');
    await enterText('Name', 'Half');
    await advancePastAutosave();
    draft = getTabletDraft();
  });

  async function saveOnTablet(name) {
    await savePlace(tablet, {
      id: draft.id,
      changes: { themeId: theme.id, name },
      valueByFieldId: { [theme.fields[0].id]: 'Bica' },
    });
    await advancePastAutosave();
  }

  test('saving it again keeps the values that the other device saved', async () => {
    await saveOnTablet('Half');
    await press('Save place');
    await advancePastAutosave();

    expect(readFieldValue(getPlace(tablet, draft.id).fieldValues, theme.fields[0])).toBe('Bica');
  });

  test('it closes without a question once the other device has saved the same input', async () => {
    await saveOnTablet('Half');
    await press('Close');

    expect(screen.queryByText('Save place')).toBeNull();
  });

  test('a draft that the other device has saved does not come back', async () => {
    await saveOnTablet('Half written');

    expect(getTabletDraft()).toBeUndefined();
  });

  test('a draft that the other device has discarded stays in the form', async () => {
    await discardDraft(tablet, draft);
    await advancePastAutosave();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half');
  });

  test('what the other device added to the draft can be taken over', async () => {
    await saveDraft(tablet, createDraft(draft, { name: 'Half', notesMarkdown: 'More' }));
    await advancePastAutosave();
    await press('Use its version');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('More');
  });

  test('the deletion of its theme is announced', async () => {
    await deleteTheme(tablet, theme.id);
    await advancePastAutosave();

    expect(screen.getByText(/Its theme was deleted on another device/)).toBeOnTheScreen();
  });
});
