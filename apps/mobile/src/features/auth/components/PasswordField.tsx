import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps, IconButton } from '@/components/ui';

export function PasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          variant="ghost"
          color="muted-foreground"
          iconSize={18}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
