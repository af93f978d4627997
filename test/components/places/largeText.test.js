import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PlaceRow } from '../../../src/components/places/PlaceRow';
import { renderWithProviders } from '../../support/renderWithProviders';

const THEME = { name: 'Cafés', icon: 'cafe', color: '#E8743A' };
const PLACE = { name: 'Fábrica Coffee Roasters', rating: 4, address: null, photo: null };

test.each([
  { fontScale: 1, expectedLineCount: 1 },
  { fontScale: 2, expectedLineCount: 2 },
])(
  'at font scale $fontScale a name in a row takes up to $expectedLineCount lines',
  async ({ fontScale, expectedLineCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    await renderWithProviders(<PlaceRow place={PLACE} theme={THEME} />);

    expect(screen.getByText(PLACE.name)).toHaveProp('numberOfLines', expectedLineCount);
  },
);
