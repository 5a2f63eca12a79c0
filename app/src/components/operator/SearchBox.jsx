import { useEffect, useState } from 'react';

import { useServices } from '../../stores/services';
import { Input } from '../ui/Input';

/** Reports what was typed once the typing pauses. */
export function SearchBox({ label, onSearch, ...input }) {
  const { timeouts } = useServices();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(onSearch, timeouts.typingPauseMs, text.trim());
    return () => clearTimeout(timer);
  }, [text, onSearch, timeouts]);

  return (
    <Input
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={254}
      {...input}
    />
  );
}
