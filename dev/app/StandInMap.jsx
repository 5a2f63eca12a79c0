import { useEffect } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const SHORE = 'M265 0C270 200 180 330 200 480S150 700 120 844';
const ROADS =
  'M110 0C105 300 70 560 35 844M0 150l215 25M0 330l160 45M0 590l130 20M225 0C230 200 140 330 158 480S110 700 80 844';

/** An invented coast, with the pins where they belong in the region that has the focus. */
export function StandInMap({ focus, pins, user, onPressPin, onRegionChange }) {
  useEffect(() => {
    onRegionChange(focus);
  }, [focus, onRegionChange]);

  const placeOf = ({ lat, lon }) => ({
    left: `${50 + (100 * (lon - focus.longitude)) / focus.longitudeDelta}%`,
    top: `${38 - (80 * (lat - focus.latitude)) / focus.latitudeDelta}%`,
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
        <Rect width={390} height={844} fill="#EDF0E8" />
        <Path d={ROADS} fill="none" stroke="white" strokeWidth={6} />
        <Path d={SHORE} fill="none" stroke="#F6E8CB" strokeWidth={56} />
        <Path d={`${SHORE}H390V0Z`} fill="#BFDDF3" />
      </Svg>
      {user && <View aria-label="Your position" style={[styles.user, placeOf(user)]} />}
      {pins.map((pin) => (
        <Pressable
          key={pin.lockers[0].id}
          role="button"
          aria-label={pin.label}
          onPress={() => onPressPin(pin)}
          style={[styles.pin, placeOf(pin)]}>
          <Image source={pin.image} style={styles.image} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  pin: { position: 'absolute', marginLeft: -30, marginTop: -60 },
  user: {
    position: 'absolute',
    width: 20,
    height: 20,
    margin: -10,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: '#1A73E8',
  },
  image: { width: 60, height: 60 },
});
