import { QueryStatus } from './QueryStatus';
import { Screen } from './Screen';

export function QueryStatusScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
}
