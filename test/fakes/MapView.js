import { fireEventAsync, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, Text, View } from 'react-native';
import { TILE_SIZE } from '../../constants/map';

const MAP_SIZE = { width: 400, height: 800 };

export const fakeTileSource = {
  logoUri: 'data:image/png;base64,',
  websiteUrl: 'https://tiles.test/',
  getLayer: (language) => ({ id: language, urlTemplate: 'https://tiles.test/{z}/{x}/{y}' }),
};

function calculateViewport({ center, zoom }) {
  const degreesPerPixel = 360 / (TILE_SIZE * 2 ** zoom);
  const lngRadius = (degreesPerPixel * MAP_SIZE.width) / 2;
  const latRadius =
    (degreesPerPixel * MAP_SIZE.height * Math.cos((center.lat * Math.PI) / 180)) / 2;
  const bounds = {
    west: center.lng - lngRadius,
    south: center.lat - latRadius,
    east: center.lng + lngRadius,
    north: center.lat + latRadius,
  };
  return { center, zoom, bounds };
}

/** A MapView that renders its markers as a list. */
export function FakeMapView({ markers, onMarkerPress, onPress, onViewportChange, ...props }) {
  const moveCamera = (camera) => onViewportChange(calculateViewport(camera));
  const followCamera = useEffectEvent(moveCamera);

  useEffect(() => {
    followCamera(props.camera);
  }, [props.camera]);

  return (
    <View testID="map" markers={markers} onMapPress={onPress} onMapDrag={moveCamera} {...props}>
      {markers.map(({ id, kind, name, label, isSelected }) =>
        kind === 'restaurant' || kind === 'cluster' ? (
          <Pressable
            key={id}
            role="button"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => onMarkerPress(id)}
          >
            <Text>{label}</Text>
          </Pressable>
        ) : (
          <View key={id} accessible role="img" aria-label={name} />
        ),
      )}
    </View>
  );
}

/** Returns `{camera, markers, tileLayer, isOffline}` of the map on screen. */
export const getMapProps = () => screen.getByTestId('map').props;

export async function pressMap(position) {
  await fireEventAsync(await screen.findByTestId('map'), 'mapPress', position);
}

export async function dragMap(camera) {
  await fireEventAsync(await screen.findByTestId('map'), 'mapDrag', camera);
}
