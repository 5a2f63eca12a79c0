import { useEffect, useState } from 'react';

import { Input } from '../Input';

const PAUSE = 300;

/** Reports what was typed once the typing pauses. */
export function SearchBox({ label, onSearch, ...input }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(onSearch, PAUSE, text.trim());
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
