import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

export function fireMapEvent(name, value) {
  fireEvent(screen.getByTestId('map-view'), name, value);
  return flushUpdates();
}

export function dragPin(position) {
  fireEvent(screen.getByTestId('map-marker-pin'), 'dragEnd', position);
  return flushUpdates();
}

export function getMarkerLabels() {
  const { markers } = screen.getByTestId('map-view').props;
  return markers.map(({ accessibilityLabel }) => accessibilityLabel).sort();
}

export function getLastRequestedRegion({ services }) {
  return services.views.mapHandle.animateToRegion.mock.lastCall?.[0];
}
