import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

// Apple's map centres a picture on its point, so a pin of 60 is lifted onto its tip.
const TIP_OFFSET = { x: 0, y: -30 };

function NativeMap({ focus, pins, showsUser, animated, onPressPin, onRegionChange }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current.animateToRegion(focus, animated ? 400 : 1);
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
      {pins.map((pin) => (
        <Marker
          key={pin.key}
          coordinate={{ latitude: pin.lat, longitude: pin.lon }}
          image={pin.image}
          centerOffset={TIP_OFFSET}
          tracksViewChanges={false}
          accessibilityRole="button"
          accessibilityLabel={pin.label}
          onPress={() => onPressPin(pin)}
        />
      ))}
    </MapView>
  );
}

/** Null in an Android build without a key, where Google's map would crash. */
export const MapCanvas =
  Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey ? NativeMap : null;
