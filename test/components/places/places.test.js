import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PhotoGrid } from '../../../src/components/places/PhotoGrid';
import { PlaceRow } from '../../../src/components/places/PlaceRow';
import { ThemeGradient } from '../../../src/components/themes/ThemeGradient';
import { getPhotoPaths } from '../../../src/domain/photos';
import { renderWithProviders } from '../../support/renderWithProviders';

const THEME = { id: 'cafes', name: 'Cafés', icon: 'cafe', color: '#E8743A' };
const PHOTO = getPhotoPaths('photo');
const PLACE = { id: 'place', name: 'Fábrica', rating: 4, address: 'Rua das Flores', photo: PHOTO };

describe('PlaceRow', () => {
  function renderRow(props) {
    return renderWithProviders(<PlaceRow place={PLACE} theme={THEME} {...props} />);
  }

  test('is named by its place, rating and distance', async () => {
    await renderRow({ distanceText: '1.2 km' });

    expect(screen.getByRole('button', { name: 'Fábrica, 4 of 5 stars, 1.2 km' })).toBeOnTheScreen();
  });

  test('loads the thumbnail, not the full photo', async () => {
    const { services } = await renderRow();

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
      services.files.getDocumentUri(PHOTO.thumbnailUri),
    );
  });

  test('shows the gradient while the photo is not downloaded', async () => {
    await renderRow({ place: { ...PLACE, photo: { localUri: null, thumbnailUri: null } } });

    expect(screen.UNSAFE_queryByType(ThemeGradient)).not.toBeNull();
  });

  test('shows the gradient when the thumbnail is unreadable', async () => {
    await renderRow();

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.UNSAFE_queryByType(ThemeGradient)).not.toBeNull();
  });

  test('shows a search excerpt after its label', async () => {
    const segments = [
      { text: 'Great ', isMatch: false },
      { text: 'terrace', isMatch: true },
    ];
    await renderRow({ excerpt: { label: 'Notes', segments } });

    expect(screen.getByText('Notes: Great terrace')).toBeOnTheScreen();
  });

  test('is a checkbox while places are being selected', async () => {
    await renderRow({ isSelected: true });

    expect(screen.getByRole('checkbox')).toBeChecked();
  });
});

describe('PhotoGrid', () => {
  test.each([
    [0, 0],
    [1, 1],
    [2, 2],
    [4, 3],
    [5, 5],
    [6, 5],
  ])('with %i photos shows %i images', async (photoCount, expectedImageCount) => {
    await renderWithProviders(<PhotoGrid theme={THEME} photos={Array(photoCount).fill(PHOTO)} />);

    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(expectedImageCount);
  });

  test('counts the photos that it leaves out', async () => {
    await renderWithProviders(
      <PhotoGrid theme={THEME} photos={Array(5).fill(PHOTO)} photoCount={12} />,
    );

    expect(screen.getByText('+8')).toBeOnTheScreen();
  });
});
