import { ScrollView } from 'react-native';

import { useScrollProps } from '../../hooks/useScrollProps';
import { Column } from './Column';
import { ScreenLayout } from './ScreenLayout';

/**
 * A ScreenLayout whose content scrolls. The `hero` runs from edge to edge above it. It goes back to
 * the top whenever `scrollKey` changes.
 */
export function Screen({ hero, scrollKey, onRefresh, children, ...frame }) {
  const scrollProps = useScrollProps({ onRefresh, hasFooter: Boolean(frame.footer) });
  return (
    <ScreenLayout {...frame}>
      <ScrollView key={scrollKey} {...scrollProps}>
        {hero}
        <Column>{children}</Column>
      </ScrollView>
    </ScreenLayout>
  );
}
