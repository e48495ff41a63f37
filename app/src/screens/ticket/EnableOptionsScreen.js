import { useEffect } from 'react';
import { Loading } from '../../components/kit';
import { OptionsGuard, useHasOptions } from '../../components/options/OptionsGuard';

/** A detour from a ticket that was refused. It goes back to that ticket once options are enabled. */
export function EnableOptionsScreen({ navigation }) {
  const hasOptions = useHasOptions();
  useEffect(() => {
    if (hasOptions) navigation.goBack();
  }, [hasOptions, navigation]);
  return (
    <OptionsGuard title="Options">
      <Loading />
    </OptionsGuard>
  );
}
