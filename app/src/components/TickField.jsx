import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FactRow } from './FactRow';
import { FieldError } from './FieldError';
import { Tick } from './Tick';

export function TickField({ control, name, label }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <FactRow
        role="checkbox"
        aria-checked={field.value}
        picture={<Tick checked={field.value} />}
        title={label}
        end={false}
        onPress={() => field.onChange(!field.value)}
      />
      <FieldError error={fieldState.error} />
    </View>
  );
}
