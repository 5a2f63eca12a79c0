import { ScrollView } from 'react-native';

import { useScrollProps } from '../../hooks/useScrollProps';
import { Column } from './Column';
import { ScreenLayout } from './ScreenLayout';

/** A ScreenLayout whose content scrolls. The `hero` runs from edge to edge above it. */
export function Screen({ hero, onRefresh, children, ...frame }) {
  const scrollProps = useScrollProps({ onRefresh, hasFooter: Boolean(frame.footer) });
  return (
    <ScreenLayout {...frame}>
      <ScrollView {...scrollProps}>
        {hero}
        <Column>{children}</Column>
      </ScrollView>
    </ScreenLayout>
  );
}
