import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '../../theme';
import { Card } from './Card';
import { Row } from './Row';

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** Stands in for what is loading. Its children are the shapes below. */
export function Placeholder({ children }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.stack}>
      {children}
    </View>
  );
}

export function CardShapes({ count = 3, hasTitle, rows = 1, hasIcons, pills = 0, buttons = 0 }) {
  return repeat(count, (index) => (
    <Card key={index}>
      {hasTitle && <View style={[styles.shape, styles.shortLine]} />}
      <RowShapes count={rows} hasIcons={hasIcons} />
      {pills > 0 && (
        <Row>
          {repeat(pills, (pill) => (
            <View key={pill} style={[styles.shape, styles.pill]} />
          ))}
        </Row>
      )}
      {buttons > 0 && <ButtonShapes count={buttons} />}
    </Card>
  ));
}

export function RowShapes({ count, hasIcons }) {
  return repeat(count, (index) => (
    <View key={index} style={styles.row}>
      {hasIcons && <View style={[styles.shape, styles.icon]} />}
      <View style={styles.lines}>
        <View style={[styles.shape, styles.line]} />
        <View style={[styles.shape, styles.shortLine]} />
      </View>
    </View>
  ));
}

export function ButtonShapes({ count }) {
  return (
    <Row noWrap>
      {repeat(count, (index) => (
        <View key={index} style={[styles.shape, styles.button]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  shape: { borderRadius: radius.tile, backgroundColor: colors.placeholder },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm, paddingVertical: space.xs },
  line: { width: '75%', height: 14 },
  shortLine: { width: '45%', height: 11 },
  icon: { width: 42, height: 42 },
  pill: { width: 96, height: 30 },
  button: { flex: 1, height: size.target },
});
