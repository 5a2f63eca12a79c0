import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ListItem } from './ListItem';
import { FieldError } from './FieldError';
import { Checkbox } from './Checkbox';

export function CheckboxField({ control, name, label, detail }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <ListItem
        role="checkbox"
        aria-checked={field.value}
        picture={<Checkbox checked={field.value} />}
        title={label}
        detail={detail}
        end={false}
        onPress={() => field.onChange(!field.value)}
      />
      <FieldError error={fieldState.error} />
    </View>
  );
}
