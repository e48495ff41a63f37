import { EmailAddressForm } from '../../components/me/EmailAddressForm';
import { useFinish } from '../../hooks/useFinish';

export function EmailAddressScreen() {
  return <EmailAddressForm title="E-mail address" finish={useFinish()} />;
}
