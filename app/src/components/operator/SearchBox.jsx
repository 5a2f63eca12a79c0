import { useEffect, useState } from 'react';

import { Input } from '../ui/Input';

const TYPING_PAUSE_MS = 300;

/** Reports what was typed once the typing pauses. */
export function SearchBox({ label, onSearch, ...input }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(onSearch, TYPING_PAUSE_MS, text.trim());
    return () => clearTimeout(timer);
  }, [text, onSearch]);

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
