import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Typography } from './Typography';

/** A few figures side by side, each `{figure, caption, color}`. */
export function FigureRow({ figures }) {
  return (
    <Row>
      {figures.map(({ figure, caption, color }) => (
        <View key={caption} accessible style={styles.figure}>
          <Typography role={undefined} variant="heading" color={color}>
            {figure}
          </Typography>
          <Typography variant="small">{caption}</Typography>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
});
