import { MIN_PASSWORD_LENGTH } from '@riffcue/contracts';
import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  icon: Mail,
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  hint: `${MIN_PASSWORD_LENGTH} characters or more`,
  autoComplete: 'new-password',
} as const;
