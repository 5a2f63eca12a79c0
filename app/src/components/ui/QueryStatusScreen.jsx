import { CardShapes } from './Placeholder';
import { QueryStatus } from './QueryStatus';
import { Screen } from './Screen';

export function QueryStatusScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryStatus query={query} shapes={<CardShapes count={2} rows={3} hasIcons />} />
    </Screen>
  );
}
