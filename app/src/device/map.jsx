import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const PIN_SIZE = { width: 60, height: 60 };

function Pin({ pin, onPress }) {
  // The title is the only name that reaches a screen reader.
  const marker = {
    coordinate: { latitude: pin.lat, longitude: pin.lon },
    title: pin.label,
    onPress,
  };

  // Android can clip a view inside a marker, and on iOS the `image` prop draws nothing.
  if (Platform.OS === 'android') return <Marker {...marker} image={pin.image} />;
  return (
    <Marker {...marker} centerOffset={{ x: 0, y: -PIN_SIZE.height / 2 }}>
      <Image source={pin.image} style={PIN_SIZE} />
    </Marker>
  );
}

function NativeMap({ focus, pins, showsUser, animated, onPressPin, onRegionChange }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current.animateToRegion(focus, animated ? 400 : 0);
  }, [focus, animated, isReady]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={focus}
      showsUserLocation={showsUser}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange(region)}>
      {pins.map((pin, index) => (
        // By index, because Android's map loses track of a marker that is added in mid-list.
        <Pin key={index} pin={pin} onPress={() => onPressPin(pin)} />
      ))}
    </MapView>
  );
}

/** Null in an Android build without a key, where Google's map would crash. */
export const MapCanvas =
  Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey ? NativeMap : null;
