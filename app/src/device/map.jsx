import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { colors } from '../theme';

const PIN_SIZE = { width: 60, height: 60 };
const IS_ANDROID = Platform.OS === 'android';
// Google's map would crash in a build without a key.
const HAS_MAP = !IS_ANDROID || Constants.expoConfig.extra.hasAndroidMapsKey;

/** At zoom 0 the world is 256 points wide, and every map of ours is about that or more. */
function cameraOver({ latitude, longitude, longitudeDelta }) {
  return {
    center: { latitude, longitude },
    zoom: Math.log2(360 / longitudeDelta),
    heading: 0,
    pitch: 0,
  };
}

/** A map that moves to the region `focus` whenever that changes. */
function FocusedMap({ focus, animated, ...props }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current.animateToRegion(focus, animated ? 400 : 0);
  }, [focus, animated, isReady]);

  // A region can crash Google's map until it has loaded. Apple's never says that it has.
  const start = IS_ANDROID
    ? { initialCamera: cameraOver(focus), onMapLoaded: () => setIsReady(true) }
    : { initialRegion: focus, onMapReady: () => setIsReady(true) };

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      {...start}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      {...props}
    />
  );
}

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function Pin({ pin, onPress }) {
  // The title is the only name that reaches a screen reader.
  const marker = { coordinate: coordinateOf(pin), title: pin.label, onPress };
  // Android can clip a view inside a marker, and on iOS the `image` prop draws nothing.
  if (IS_ANDROID) return <Marker {...marker} image={pin.image} />;
  return (
    <Marker {...marker} centerOffset={{ x: 0, y: -PIN_SIZE.height / 2 }}>
      <Image source={pin.image} style={PIN_SIZE} />
    </Marker>
  );
}

function NativeMap({ focus, pins, showsUser, animated, onPressPin, onRegionChange }) {
  return (
    <FocusedMap
      focus={focus}
      animated={animated}
      showsUserLocation={showsUser}
      onRegionChangeComplete={(region) => onRegionChange(region)}>
      {pins.map((pin, index) => (
        // By index, because Android's map loses track of a marker that is added in mid-list.
        <Pin key={index} pin={pin} onPress={() => onPressPin(pin)} />
      ))}
    </FocusedMap>
  );
}

/** A locker with its limit, and the people and tracks around it. It takes no gestures. */
function NativeAreaMap({ focus, locker, radiusM, people, tracks }) {
  return (
    <FocusedMap focus={focus} scrollEnabled={false} zoomEnabled={false}>
      <Circle
        center={coordinateOf(locker)}
        radius={radiusM}
        strokeColor={colors.primary}
        fillColor={colors.primaryTint}
      />
      {tracks.map(({ positions, color }, index) => (
        <Polyline
          key={index}
          coordinates={positions.map(coordinateOf)}
          strokeColor={color}
          strokeWidth={3}
        />
      ))}
      <Marker coordinate={coordinateOf(locker)} title={locker.name} pinColor={colors.success} />
      {people.map((person) => (
        // Android reads a marker's colour only once.
        <Marker
          key={person.id + person.color}
          coordinate={coordinateOf(person)}
          title={person.name}
          pinColor={person.color}
        />
      ))}
    </FocusedMap>
  );
}

export const MapCanvas = HAS_MAP ? NativeMap : null;
export const AreaMapCanvas = HAS_MAP ? NativeAreaMap : null;
