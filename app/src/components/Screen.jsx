import { ScrollView } from 'react-native';

import { useScrollProps } from '../hooks/useScrollProps';
import { Column } from './Column';
import { Frame } from './Frame';

/** A Frame whose content scrolls. The `hero` runs from edge to edge above it. */
export function Screen({ hero, onRefresh, children, ...frame }) {
  const scrollProps = useScrollProps({ onRefresh, hasFooter: Boolean(frame.footer) });
  return (
    <Frame {...frame}>
      <ScrollView {...scrollProps}>
        {hero}
        <Column>{children}</Column>
      </ScrollView>
    </Frame>
  );
}
