import { NotLoaded } from './NotLoaded';
import { Screen } from './Screen';

export function NotLoadedScreen({ title, query }) {
  return (
    <Screen title={title}>
      <NotLoaded query={query} />
    </Screen>
  );
}
