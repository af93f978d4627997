import { act, screen } from '@testing-library/react-native';

import * as folding from '../../../src/domain/search/foldText';
import { addManyPlaces } from '../../support/addManyPlaces';
import { addPlace, addTheme, createTestApp, deleteThemeElsewhere } from '../../support/factories';
import { createFakeLocation } from '../../support/fakes/createFakeLocation';
import { createManualClock } from '../../support/fakes/createManualClock';
import { renderTab } from '../../support/navigation';
import { enterText, press, renderApp } from '../../support/renderApp';

const SEARCH_LABEL = 'Search your places';
const ROW_LABEL = /, (\d of 5 stars|Unrated)/;
const LISBON = { latitude: 38.71, longitude: -9.14 };
const PORTO = { latitude: 41.15, longitude: -8.61 };

let clock;
let storedApp;

beforeEach(async () => {
  clock = createManualClock();
  storedApp = await createTestApp({ clock });
});

afterEach(() => jest.restoreAllMocks());

function openSearch(serviceOverrides) {
  return renderTab('Search', { ...storedApp.services, ...serviceOverrides });
}

function getRowNames() {
  return screen
    .getAllByLabelText(ROW_LABEL)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('says that there is nothing to search in an empty collection', async () => {
  await openSearch();

  expect(screen.getByText('Nothing to search yet')).toBeOnTheScreen();
});

describe('with places in two themes', () => {
  let cafes;
  let hikes;

  beforeEach(async () => {
    cafes = await addTheme(storedApp, { name: 'Cafés' });
    hikes = await addTheme(storedApp, { name: 'Hikes' });
    const notesMarkdown = 'Sit by the **river** window';
    await addPlace(storedApp, cafes, { name: 'Fábrica', notesMarkdown, ...LISBON });
    await clock.advanceTime(1000);
    await addPlace(storedApp, hikes, { name: 'River walk', ...PORTO });
    await clock.advanceTime(1000);
    await addPlace(storedApp, cafes, { name: 'Krähenfuß' });
  });

  test('lists the newest places while the location is unknown', async () => {
    await openSearch();

    expect(screen.getByText('Recently added')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Krähenfuß', 'River walk', 'Fábrica']);
  });

  test('lists the nearest pinned places when the location is known', async () => {
    await openSearch({ location: createFakeLocation({ permission: 'granted', position: LISBON }) });

    expect(screen.getByText('Near you')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Fábrica', 'River walk']);
  });

  test('groups the results by theme', async () => {
    await openSearch();

    await enterText(SEARCH_LABEL, 'river');

    expect(screen.getByText('2 results in 2 themes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cafés, 1 result')).toBeOnTheScreen();
  });

  test('shows the matching part of the notes', async () => {
    await openSearch();

    await enterText(SEARCH_LABEL, 'river');

    expect(screen.getByText('Notes: Sit by the river window')).toBeOnTheScreen();
  });

  test('opens Place detail from a result', async () => {
    await openSearch();
    await enterText(SEARCH_LABEL, 'krahenfuss');

    await press('Krähenfuß, Unrated');

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });

  test('quotes a query without matches', async () => {
    await openSearch();

    await enterText(SEARCH_LABEL, 'zeppelin');

    expect(screen.getByText('Nothing in your places matches “zeppelin”.')).toBeOnTheScreen();
  });

  test('returns to the suggestions after "Clear search"', async () => {
    await openSearch();
    await enterText(SEARCH_LABEL, 'zeppelin');

    await press('Clear search');

    expect(getRowNames()).toHaveLength(3);
  });

  test('adds a place that arrives during the search', async () => {
    const { app } = await openSearch();
    await enterText(SEARCH_LABEL, 'river');

    await act(() => addPlace(app, hikes, { name: 'River mouth' }));

    expect(screen.getByText('3 results in 2 themes')).toBeOnTheScreen();
  });

  test('finds the places of a theme that was deleted elsewhere under Unsorted', async () => {
    await deleteThemeElsewhere(storedApp, cafes);
    await openSearch();

    await enterText(SEARCH_LABEL, 'river');

    expect(screen.getByLabelText('Unsorted, 1 result')).toBeOnTheScreen();
  });

  test('does not index while another tab is focused', async () => {
    const { app } = await openSearch();
    await press('Settings', 'tab');
    const foldText = jest.spyOn(folding, 'foldText');

    await act(() => addPlace(app, hikes, { name: 'River mouth' }));

    expect(foldText).not.toHaveBeenCalled();
  });

  test('takes a query while indexing is under way, and answers it afterwards', async () => {
    await renderApp(storedApp.services);
    // Each read of this clock uses up a time slice, so indexing waits for its timer.
    let elapsedMs = 0;
    const startTimeMs = clock.now();
    jest.spyOn(clock, 'now').mockImplementation(() => startTimeMs + (elapsedMs += 100));
    await press('Search', 'tab');

    await enterText(SEARCH_LABEL, 'river');
    expect(screen.getByText('Searching…')).toBeOnTheScreen();
    await act(() => clock.advanceTime(0));

    expect(screen.getByText('2 results in 2 themes')).toBeOnTheScreen();
  });
});

test('mounts at most 40 rows when 10,000 places match', async () => {
  await addManyPlaces(storedApp, await addTheme(storedApp), 10000);
  await openSearch();

  await enterText(SEARCH_LABEL, 'place');

  expect(screen.getByText('10,000 results in 1 theme')).toBeOnTheScreen();
  expect(getRowNames().length).toBeLessThanOrEqual(40);
});
