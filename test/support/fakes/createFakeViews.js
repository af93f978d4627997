import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { PlainSignInButton } from '../../../src/services/views/PlainSignInButton';

/**
 * The native views as plain ones that keep their props, under the test ids `map-view`,
 * `map-marker-<id>`, `html-view` and `date-picker`:
 *
 *     fireEvent(screen.getByTestId('map-view'), 'longPress', position);
 *     fireEvent(screen.getByTestId('map-marker-pin'), 'dragEnd', position);
 *     fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-05-01');
 *     screen.getByTestId('html-view').props.html;
 *
 * `mapHandle` holds the mock functions behind the ref of every MapView.
 */
export function createFakeViews({ hasMapTiles = true } = {}) {
  const mapHandle = { animateToRegion: jest.fn(), takeSnapshot: jest.fn(async () => null) };

  function MapView({ ref, fallback, ...props }) {
    const { markers = [], onMarkerPress, onMarkerDragEnd } = props;
    useImperativeHandle(ref, () => mapHandle, []);

    if (!hasMapTiles) return <View style={props.style}>{fallback}</View>;
    return (
      <View testID="map-view" {...props}>
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            testID={`map-marker-${marker.id}`}
            accessibilityRole="button"
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => onMarkerPress?.(marker.id)}
            onDragEnd={(position) => marker.draggable && onMarkerDragEnd?.(marker.id, position)}
          >
            {marker.element}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    mapHandle,
    hasMapTiles,
    MapView,
    HtmlView: (props) => <View testID="html-view" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    SignInButton: PlainSignInButton,
  };
}
